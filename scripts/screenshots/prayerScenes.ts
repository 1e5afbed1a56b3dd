import {NO_RECORDS, type Scene} from './scene';

export const PRAYER_SCENES: Scene[] = [
  {name: 'today', isMain: true},
  {name: 'today-empty', query: NO_RECORDS},
  {name: 'today-long-month', query: {date: '2026-11-29'}, isMain: true},
  {name: 'today-ramadan-eve', query: {date: '2027-02-07'}},
  {name: 'today-eid', query: {date: '2027-03-09'}},
  {
    name: 'today-make-up',
    query: {date: '2027-03-11'},
    open: app => app.pressSwitch(app.t('today.fasting')),
  },
  {
    name: 'today-write-error',
    query: {failWrites: 'true'},
    open: app => app.pressTestId('prayer-chip-isha'),
  },
  {
    name: 'today-excused',
    query: NO_RECORDS,
    open: async app => {
      await app.openTab('prayer');
      await app.pressButton(app.t('prayer.excusedDay'));
      await app.pressButton(app.t('common.save'));
      await app.openTab('today');
    },
  },
  {name: 'hijri-adjustment', open: app => app.pressTestId('hijri-date')},
  {name: 'prayer', isMain: true, open: app => app.openTab('prayer')},
  {name: 'prayer-empty', query: NO_RECORDS, open: app => app.openTab('prayer')},
  {
    name: 'prayer-30-days',
    open: async app => {
      await app.openTab('prayer');
      await app.pressRadio(app.t('dates.dayCount', {count: 30}));
    },
  },
  {
    name: 'prayer-undo',
    open: async app => {
      await app.openTab('prayer');
      await app.pressButton(app.t('prayer.markRemaining'));
    },
  },
  {
    name: 'excused-days',
    open: async app => {
      await app.openTab('prayer');
      await app.pressButton(app.t('prayer.excusedDay'));
    },
  },
  {
    name: 'excused-days-grid',
    open: async app => {
      await app.openTab('prayer');
      await app.pressButton(app.t('prayer.excusedDay'));
      await app.pressButton(app.t('prayer.excusedSheet.from'));
    },
  },
  {
    name: 'makeup-prayers',
    open: async app => {
      await app.openTab('prayer');
      await app.pressButton(app.t('prayer.makeup.title'));
    },
  },
  {
    name: 'makeup-prayers-empty',
    query: NO_RECORDS,
    open: async app => {
      await app.openTab('prayer');
      await app.pressButton(app.t('prayer.makeup.title'));
    },
  },
  {
    name: 'prayer-day',
    open: async app => {
      await app.openMoreScreen('calendar');
      await app.pressButton(app.t('calendar.editPrayers'));
    },
  },
];
