import {NO_RECORDS, type Scene} from './scene';

export const FASTING_SCENES: Scene[] = [
  {name: 'more', isMain: true, open: app => app.openTab('more')},
  {name: 'fasting', isMain: true, open: app => app.openMoreScreen('fasting')},
  {
    name: 'fasting-empty',
    query: NO_RECORDS,
    open: app => app.openMoreScreen('fasting'),
  },
  {
    name: 'fast-sheet',
    open: async app => {
      await app.openMoreScreen('fasting');
      await app.pressButton(app.t('fasting.statuses.fasted'));
    },
  },
  {
    name: 'fast-sheet-error',
    query: NO_RECORDS,
    open: async app => {
      await app.pressButton(app.t('today.fasting'));
      await app.pressButton(app.t('fasting.iftarTime'));
      await app.page.locator('input[type=time]').fill('04:00');
      await app.pressButton(app.t('fasting.suhoorTime'));
      await app.pressButton(app.t('common.save'));
    },
  },
  {
    name: 'discard-dialog',
    open: async app => {
      await app.pressButton(app.t('today.fasting'));
      await app.pressRadio(app.t('fasting.statuses.excused'));
      await app.pressButton(app.t('common.close'));
    },
  },
  {
    name: 'makeup-fasts',
    open: async app => {
      await app.openMoreScreen('fasting');
      await app.pressTestId('makeup-fast-count');
    },
  },
  {
    name: 'makeup-fasts-empty',
    query: NO_RECORDS,
    open: async app => {
      await app.openMoreScreen('fasting');
      await app.pressTestId('makeup-fast-count');
    },
  },
  {
    name: 'prior-makeup-fasts',
    query: NO_RECORDS,
    open: async app => {
      await app.openMoreScreen('fasting');
      await app.pressTestId('makeup-fast-count');
      await app.pressButton(app.t('fasting.makeup.prior'));
    },
  },
  {name: 'calendar', isMain: true, open: app => app.openMoreScreen('calendar')},
  {
    name: 'calendar-eid',
    query: {date: '2027-03-09'},
    open: app => app.openMoreScreen('calendar'),
  },
  {
    name: 'calendar-month-chooser',
    open: async app => {
      await app.openMoreScreen('calendar');
      await app.pressTestId('month-title');
    },
  },
];
