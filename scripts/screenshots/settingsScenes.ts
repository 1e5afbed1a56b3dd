import {buildSampleRecords} from '../../dev/sampleData/buildSampleRecords';
import {createBackup} from '../../src/model/backup/backupFormat';
import {NO_RECORDS, type Scene} from './scene';

const sampleRecords = buildSampleRecords({today: '2027-02-10', dayCount: 30});

const SAMPLE_BACKUP = JSON.stringify(
  createBackup(
    sampleRecords,
    sampleRecords.settings[0],
    '2027-02-10T12:00:00.000Z',
  ),
);

export const SETTINGS_SCENES: Scene[] = [
  {name: 'first-launch-language', query: {sampleData: ''}, isMain: true},
  {
    name: 'first-launch-theme',
    query: {sampleData: ''},
    open: app => app.pressButton(app.t('common.continue')),
  },
  {
    name: 'first-launch-location',
    query: {sampleData: ''},
    open: async app => {
      await app.pressButton(app.t('common.continue'));
      await app.pressButton(app.t('common.continue'));
      await app.pressTestId('location-switch');
    },
  },
  {name: 'settings', isMain: true, open: app => app.openMoreScreen('settings')},
  {
    name: 'settings-denied',
    query: {...NO_RECORDS, location: 'denied', authResult: 'unavailable'},
    open: async app => {
      await app.openMoreScreen('settings');
      await app.pressTestId('location-switch');
    },
  },
  {
    name: 'settings-location-timeout',
    query: {location: 'timeout'},
    open: async app => {
      await app.openMoreScreen('settings');
      await app.pressButton(app.t('location.refresh'));
    },
  },
  {
    name: 'language-sheet',
    open: async app => {
      await app.openMoreScreen('settings');
      await app.pressButton(app.t('settings.language'));
    },
  },
  {
    name: 'theme-sheet',
    open: async app => {
      await app.openMoreScreen('settings');
      await app.pressButton(app.t('settings.theme'));
    },
  },
  {
    name: 'import-dialog',
    open: async app => {
      await app.openMoreScreen('settings');
      await app.pickFile('import-data', SAMPLE_BACKUP);
    },
  },
  {
    name: 'import-rejected',
    open: async app => {
      await app.openMoreScreen('settings');
      await app.pickFile(
        'import-data',
        SAMPLE_BACKUP.replace('on_time', 'early'),
      );
    },
  },
  {
    name: 'erase-sheet',
    open: async app => {
      await app.openMoreScreen('settings');
      await app.pressButton(app.t('erase.title'));
    },
  },
  {
    name: 'about',
    open: async app => {
      await app.openMoreScreen('settings');
      await app.pressButton(app.t('about.title'));
    },
  },
  {name: 'startup-error', query: {failReads: 'true'}},
];
