import {createDraft} from '../../../src/model/journal/journalEntry';
import {undoLastChange} from '../../../src/store/commitChanges';
import {
  deleteJournalEntry,
  discardDraft,
  readDraft,
  saveDraft,
  saveJournalEntry,
} from '../../../src/store/journal/journalThunks';
import {createTestStore} from '../../support/createTestServices';
import {buildJournalEntry, DEFAULT_DATE} from '../../support/recordBuilders';

const entry = buildJournalEntry({id: 'entry-1', body: 'Saved text'});
const entryDraft = {...createDraft(entry, DEFAULT_DATE), body: 'Edited text'};
const newDraft = {...createDraft(null, DEFAULT_DATE), body: 'New text'};

function createStoreWithDraft(draft) {
  return createTestStore({
    records: {journalEntries: [entry], journalDraft: draft ? [draft] : []},
  });
}

describe('saveDraft', () => {
  it('leaves the entry as it was saved', async () => {
    const {store, repository} = await createStoreWithDraft(null);

    store.dispatch(saveDraft(entryDraft, entry));

    expect(readDraft(repository).body).toBe('Edited text');
    expect(repository.readJournalEntry('entry-1').body).toBe('Saved text');
  });

  it('stores a body that is too long to be saved as an entry', async () => {
    const {store, repository} = await createStoreWithDraft(null);

    store.dispatch(saveDraft({...newDraft, body: 'a'.repeat(100_001)}, null));

    expect(readDraft(repository).body).toHaveLength(100_001);
  });

  it('drops a draft that equals its entry again', async () => {
    const {store, repository} = await createStoreWithDraft(entryDraft);

    store.dispatch(saveDraft({...entryDraft, body: 'Saved text'}, entry));

    expect(readDraft(repository)).toBeNull();
  });

  it("keeps another entry's draft when the editor has no changes", async () => {
    const {store, repository} = await createStoreWithDraft(newDraft);

    store.dispatch(saveDraft({...entryDraft, body: 'Saved text'}, entry));

    expect(readDraft(repository).body).toBe('New text');
  });
});

describe('saveJournalEntry', () => {
  it('drops the draft of a new entry', async () => {
    const {store, repository} = await createStoreWithDraft(newDraft);

    store.dispatch(saveJournalEntry(buildJournalEntry({body: 'New text'})));

    expect(readDraft(repository)).toBeNull();
  });

  it('drops the draft of an edited entry', async () => {
    const {store, repository} = await createStoreWithDraft(entryDraft);

    store.dispatch(saveJournalEntry({...entry, body: 'Edited text'}));

    expect(readDraft(repository)).toBeNull();
  });

  it('keeps the entry and its draft when the write fails', async () => {
    const {store, repository, driver} = await createStoreWithDraft(entryDraft);
    driver.failsWrites = true;

    store.dispatch(saveJournalEntry({...entry, body: 'Edited text'}));

    expect(repository.readJournalEntry('entry-1').body).toBe('Saved text');
    expect(readDraft(repository).body).toBe('Edited text');
  });
});

describe('deleteJournalEntry', () => {
  it('drops the draft of the entry', async () => {
    const {store, repository} = await createStoreWithDraft(entryDraft);

    store.dispatch(deleteJournalEntry(entry));

    expect(readDraft(repository)).toBeNull();
  });

  it('keeps the draft of another entry', async () => {
    const {store, repository} = await createStoreWithDraft(newDraft);

    store.dispatch(deleteJournalEntry(entry));

    expect(readDraft(repository).body).toBe('New text');
  });

  it('is undone exactly, with the draft', async () => {
    const {store, repository} = await createStoreWithDraft(entryDraft);
    store.dispatch(deleteJournalEntry(entry));

    store.dispatch(undoLastChange());

    expect(repository.readAllRecords()).toMatchObject({
      journalEntries: [entry],
      journalDraft: [entryDraft],
    });
  });

  it('can no longer be undone after another entry is saved', async () => {
    const {store} = await createStoreWithDraft(null);
    store.dispatch(deleteJournalEntry(entry));

    store.dispatch(saveJournalEntry(buildJournalEntry()));

    expect(store.getState().feedback.undoOffer).toBeNull();
  });
});

describe('discardDraft', () => {
  it('drops the draft and keeps its entry', async () => {
    const {store, repository} = await createStoreWithDraft(entryDraft);

    store.dispatch(discardDraft());

    expect(repository.readAllRecords()).toMatchObject({
      journalEntries: [{body: 'Saved text'}],
      journalDraft: [],
    });
  });

  it('can no longer be undone after a new draft is stored', async () => {
    const {store} = await createStoreWithDraft(entryDraft);
    store.dispatch(discardDraft());

    store.dispatch(saveDraft(newDraft, null));

    expect(store.getState().feedback.undoOffer).toBeNull();
  });
});
