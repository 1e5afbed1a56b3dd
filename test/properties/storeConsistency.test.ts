import fc from 'fast-check';
import omit from 'lodash-es/omit';
import {parseBackup} from '../../src/model/backup/parseBackup';
import {exportBackup, importBackup} from '../../src/store/backup/backupThunks';
import {undoLastChange} from '../../src/store/commitChanges';
import {createAppStore} from '../../src/store/createAppStore';
import {undoEnded} from '../../src/store/feedbackSlice';
import {createTestStore} from '../support/createTestServices';
import {PROPERTY_OPTIONS} from './propertyOptions';
import {runUserAction, TODAY, userActionArbitrary} from './userActionArbitrary';

const OPTIONS = {...PROPERTY_OPTIONS, numRuns: 40};

const actionsArbitrary = fc.array(userActionArbitrary, {
  maxLength: 60,
  size: 'max',
});

async function createStoreAfter(actions) {
  const services = await createTestStore({today: TODAY});
  actions.forEach(action => runUserAction(services, action));
  return services;
}

function getLoadedState(store) {
  return omit(store.getState(), 'revisions', 'feedback');
}

function readPortableRecords(repository) {
  return omit(repository.readAllRecords(), 'journalDraft', 'lastExport');
}

it('keeps the store equal to a fresh load of the database after any actions', async () => {
  await fc.assert(
    fc.asyncProperty(actionsArbitrary, async actions => {
      const services = await createStoreAfter(actions);

      expect(getLoadedState(services.store)).toEqual(
        getLoadedState(createAppStore(services)),
      );
    }),
    OPTIONS,
  );
});

it('imports the export of any actions as the same records', async () => {
  await fc.assert(
    fc.asyncProperty(actionsArbitrary, async actions => {
      const source = await createStoreAfter(actions);
      const target = await createTestStore({today: TODAY, settings: null});

      await source.store.dispatch(exportBackup());
      const [content] = source.backupFiles.cachedFiles.values();
      target.store.dispatch(importBackup(parseBackup(content).backup, true));

      expect(readPortableRecords(target.repository)).toEqual(
        readPortableRecords(source.repository),
      );
    }),
    OPTIONS,
  );
});

it('restores every record exactly when any action that offers undo is undone', async () => {
  await fc.assert(
    fc.asyncProperty(
      actionsArbitrary,
      fc.array(userActionArbitrary),
      async (earlierActions, undoneActions) => {
        const services = await createStoreAfter(earlierActions);
        const {store, repository} = services;

        for (const action of undoneActions) {
          store.dispatch(undoEnded());
          const originalRecords = repository.readAllRecords();
          runUserAction(services, action);

          if (store.getState().feedback.undoOffer) {
            store.dispatch(undoLastChange());
            expect(repository.readAllRecords()).toEqual(originalRecords);
          }
        }
      },
    ),
    OPTIONS,
  );
});
