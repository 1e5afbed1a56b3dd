import type {AppDriver} from './createAppDriver';
import {NO_RECORDS, type Scene} from './scene';

async function completeKhatm(app: AppDriver): Promise<void> {
  await app.openTab('quran');
  await app.pressButton(app.t('quran.prior.title'));
  await app.pressButton(app.t('quran.paraNumber', {para: 30}));
  await app.pressButton(app.t('quran.prior.action', {para: 30}));
}

export const QURAN_SCENES: Scene[] = [
  {name: 'quran', isMain: true, open: app => app.openTab('quran')},
  {
    name: 'quran-empty',
    query: NO_RECORDS,
    isMain: true,
    open: app => app.openTab('quran'),
  },
  {
    name: 'para-sheet',
    open: async app => {
      await app.openTab('quran');
      await app.pressButton(app.t('quran.states.in_progress'));
    },
  },
  {name: 'reading-sheet', open: app => app.pressButton(app.t('today.quran'))},
  {
    name: 'reading-sheet-excess',
    open: async app => {
      await app.pressButton(app.t('today.quran'));
      await app.enterText(app.t('quran.reading.pages'), '20');
    },
  },
  {
    name: 'bookmark-sheet',
    open: async app => {
      await app.openTab('quran');
      await app.pressButton(app.t('quran.bookmark.title'));
    },
  },
  {
    name: 'surah-list',
    open: async app => {
      await app.openTab('quran');
      await app.pressButton(app.t('quran.bookmark.title'));
      await app.pressButton(app.t('quran.bookmark.surah'));
    },
  },
  {
    name: 'quran-goal-error',
    open: async app => {
      await app.openTab('quran');
      await app.pressButton(app.t('quran.goal.change'));
      await app.enterText(app.t('quran.goal.targets.pages'), '605');
      await app.pressButton(app.t('common.save'));
    },
  },
  {
    name: 'finish-by',
    open: async app => {
      await app.openTab('quran');
      await app.pressButton(app.t('quran.finishBy.title'));
      await app.pressRadio(app.t('quran.finishBy.endOfRamadan'));
    },
  },
  {
    name: 'prior-reading',
    query: NO_RECORDS,
    open: async app => {
      await app.openTab('quran');
      await app.pressButton(app.t('quran.prior.title'));
      await app.pressButton(app.t('quran.paraNumber', {para: 8}));
    },
  },
  {
    name: 'khatm-celebration',
    open: completeKhatm,
  },
  {
    name: 'khatm-completed',
    open: async app => {
      await completeKhatm(app);
      await app.pressButton(app.t('common.notNow'));
    },
  },
  {
    name: 'reading-after-khatm',
    open: async app => {
      await completeKhatm(app);
      await app.pressButton(app.t('common.notNow'));
      await app.pressButton(app.t('quran.logReading'));
    },
  },
  {
    name: 'new-khatm-dialog',
    open: async app => {
      await app.openTab('quran');
      await app.pressButton(app.t('quran.khatm.startNew'));
    },
  },
  {
    name: 'khatm-history',
    open: async app => {
      await app.openTab('quran');
      await app.pressButton(app.t('quran.khatm.ordinal', {ordinal: 5}));
    },
  },
  {
    name: 'khatm-history-empty',
    query: NO_RECORDS,
    open: async app => {
      await app.openTab('quran');
      await app.pressButton(app.t('quran.khatm.ordinal', {ordinal: 1}));
    },
  },
  {
    name: 'reading-history',
    open: async app => {
      await app.openTab('quran');
      await app.pressButton(app.t('quran.history.seeAll'));
    },
  },
];
