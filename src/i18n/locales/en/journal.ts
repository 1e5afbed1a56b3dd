export const journal = {
  categories: {
    reflection: 'Reflection',
    gratitude: 'Gratitude',
    dua: 'Dua',
  },
  prompts: {
    reflection: 'What is on your heart today?',
    gratitude: 'What are you thankful for today?',
    dua: 'What would you like to ask of Allah?',
  },
  newEntry: 'New entry',
  editEntry: 'Entry',
  titlePlaceholder: 'Title (optional)',
  body: 'Entry text',
  search: 'Search your journal',
  closeSearch: 'Close search',
  noMatch: 'No entry matches this search or category.',
  deleted: 'Entry deleted',
  delete: {
    action: 'Delete entry',
    title: 'Delete this entry?',
    message: 'You will have a few seconds to undo this.',
  },
  empty: {
    title: 'A quiet page, just for you',
    message:
      'Keep a reflection, a note of gratitude or a dua. It stays on this phone.',
    action: 'Write your first entry',
  },
  draft: {
    title: 'You have an unsaved draft',
    continue: 'Continue',
    conflict: 'Save or discard it before you open another entry.',
    open: 'Open the draft',
    restored: 'Your draft is back.',
    discard: 'Discard draft',
    discarded: 'Draft discarded',
  },
  lock: {
    title: 'Your journal is locked',
    message: 'Unlock it the way you unlock this phone.',
    unlock: 'Unlock',
    prompt: 'Confirm that it is you',
    failed: 'Your phone could not confirm that it is you. Please try again.',
    unavailable:
      "Set up a passcode, fingerprint or face unlock in your phone's settings first.",
  },
};
