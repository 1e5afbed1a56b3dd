import {NO_RECORDS, type Scene} from './scene';

export const JOURNAL_SCENES: Scene[] = [
  {name: 'journal', isMain: true, open: app => app.openTab('journal')},
  {
    name: 'journal-empty',
    query: NO_RECORDS,
    open: app => app.openTab('journal'),
  },
  {
    name: 'journal-no-match',
    open: async app => {
      await app.openTab('journal');
      await app.pressButton(app.t('journal.search'));
      await app.enterText(app.t('journal.search'), 'zzz');
    },
  },
  {
    name: 'journal-new-entry',
    open: async app => {
      await app.pressButton(app.t('today.newJournalEntry'));
      await app.pressButton(app.t('common.save'));
    },
  },
  {
    name: 'journal-entry',
    open: async app => {
      await app.openTab('journal');
      await app.pressButton(app.t('journal.categories.gratitude'));
    },
  },
  {
    name: 'journal-delete-dialog',
    open: async app => {
      await app.openTab('journal');
      await app.pressButton(app.t('journal.categories.dua'));
      await app.pressButton(app.t('journal.delete.action'));
    },
  },
  {
    name: 'journal-draft',
    open: async app => {
      await app.openTab('journal');
      await app.pressButton(app.t('journal.newEntry'));
      await app.enterText(app.t('journal.body'), 'Draft');
      await app.pressButton(app.t('common.back'));
    },
  },
  {
    name: 'journal-draft-conflict',
    open: async app => {
      await app.openTab('journal');
      await app.pressButton(app.t('journal.newEntry'));
      await app.enterText(app.t('journal.body'), 'Draft');
      await app.pressButton(app.t('common.back'));
      await app.pressButton(app.t('journal.categories.dua'));
    },
  },
  {
    name: 'journal-locked',
    query: {journalLock: 'true', authResult: 'cancelled'},
    open: app => app.openTab('journal'),
  },
  {
    name: 'journal-no-credential',
    query: {journalLock: 'true', authResult: 'unavailable'},
    open: app => app.openTab('journal'),
  },
];
