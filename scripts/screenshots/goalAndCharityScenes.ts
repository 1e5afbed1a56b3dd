import {NO_RECORDS, type Scene} from './scene';

export const GOAL_AND_CHARITY_SCENES: Scene[] = [
  {name: 'goals', isMain: true, open: app => app.openMoreScreen('goals')},
  {
    name: 'goals-empty',
    query: NO_RECORDS,
    open: app => app.openMoreScreen('goals'),
  },
  {
    name: 'goals-completed',
    open: async app => {
      await app.openMoreScreen('goals');
      await app.pressRadio(app.t('goals.statuses.completed'));
    },
  },
  {
    name: 'goals-archived-empty',
    open: async app => {
      await app.openMoreScreen('goals');
      await app.pressRadio(app.t('goals.statuses.archived'));
    },
  },
  {
    name: 'goal-sheet',
    open: async app => {
      await app.openMoreScreen('goals');
      await app.pressButton(app.t('goals.suggestions.mulk.title'));
    },
  },
  {
    name: 'goal-sheet-error',
    query: NO_RECORDS,
    open: async app => {
      await app.openMoreScreen('goals');
      await app.pressButton(app.t('goals.new'));
      await app.pressButton(app.t('common.save'));
    },
  },
  {
    name: 'goal-long-title',
    query: NO_RECORDS,
    open: async app => {
      await app.openMoreScreen('goals');
      await app.pressButton(app.t('goals.new'));
      await app.enterText(
        app.t('common.title'),
        app.t('goals.empty.archived.message').repeat(2),
      );
      await app.enterText(app.t('goals.target'), '99999999999.99');
      await app.enterText(
        app.t('goals.unit'),
        app.t('goals.suggestions.iftar.title'),
      );
      await app.pressButton(app.t('common.save'));
    },
  },
  {
    name: 'goal-progress',
    open: async app => {
      await app.openMoreScreen('goals');
      await app.pressButton(app.t('goals.addProgress'));
    },
  },
  {
    name: 'goal-celebration',
    open: async app => {
      await app.openMoreScreen('goals');
      await app.pressButton(app.t('goals.addProgress'));
      await app.pressRadio(app.t('goals.remainder'));
      await app.pressButton(app.t('goals.add'));
    },
  },
  {
    name: 'goal-deleted',
    open: async app => {
      await app.openMoreScreen('goals');
      await app.pressButton(app.t('goals.suggestions.mulk.title'));
      await app.pressButton(app.t('goals.delete'));
    },
  },
  {name: 'charity', isMain: true, open: app => app.openMoreScreen('charity')},
  {
    name: 'charity-empty',
    query: NO_RECORDS,
    open: app => app.openMoreScreen('charity'),
  },
  {
    name: 'charity-sheet',
    open: async app => {
      await app.openMoreScreen('charity');
      await app.pressButton(app.t('charity.add'));
      await app.enterText(app.t('charity.amount'), '1,250.5');
    },
  },
  {
    name: 'charity-large-amount',
    query: NO_RECORDS,
    open: async app => {
      await app.openMoreScreen('charity');
      await app.pressButton(app.t('charity.add'));
      await app.enterText(app.t('charity.amount'), '99999999999.99');
      await app.pressButton(app.t('common.save'));
      await app.pressRadio(app.t('charity.obligations.voluntary'));
    },
  },
  {
    name: 'charity-no-match',
    query: NO_RECORDS,
    open: async app => {
      await app.openMoreScreen('charity');
      await app.pressButton(app.t('charity.add'));
      await app.enterText(app.t('charity.amount'), '20');
      await app.pressButton(app.t('common.save'));
      await app.pressRadio(app.t('charity.obligations.obligatory'));
    },
  },
  {
    name: 'currency-list',
    open: async app => {
      await app.openMoreScreen('charity');
      await app.pressButton(app.t('charity.add'));
      await app.pressButton(app.t('charity.currency'));
    },
  },
];
