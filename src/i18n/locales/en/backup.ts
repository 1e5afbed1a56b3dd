export const backup = {
  export: 'Export data',
  import: 'Import data',
  lastExport: 'Last export: {{date}}',
  neverExported: 'Not exported yet',
  exportWarning:
    'The file includes your journal. Anyone who has it can read it.',
  exportFailed:
    'The file could not be created. Check that your phone has free storage, then try again.',
  imported: 'Your backup was imported.',
  nothingChanged: 'Nothing was changed.',
  recordNumber: 'record {{position, number}}',
  fieldName: 'field “{{field}}”',
  missingValue: 'A required value is missing.',
  confirm: {
    title: 'Import this backup?',
    message:
      'It replaces all the records and settings that are on this phone now.',
    exportedOn: 'Exported on {{date}}',
    arrivesUnlocked:
      'The journal in this backup was locked. It will arrive unlocked, because this phone has no passcode or biometric set up.',
    replace: 'Replace my data',
    restore: 'Restore',
  },
  rejections: {
    empty: 'This file is empty, so it is not a backup.',
    malformed: 'This file is incomplete, damaged or not a backup.',
    notBackup: 'This file is not a Thabat backup.',
    newerVersion:
      'This backup is from a newer version of Thabat. Update the app, then import it.',
    tooLarge: 'This file is over 100 MB, which is too large to import.',
    unreadable: 'This file could not be read as text.',
    invalidRecord: 'This backup has a problem in {{location}}: {{reason}}',
  },
  sections: {
    exportedAt: 'Export date',
    settings: 'Settings',
    prayerLogs: 'Prayers',
    excusedDays: 'Excused days',
    fastLogs: 'Fasts',
    quranCycles: 'Khatms',
    paraProgress: 'Para progress',
    readingLogs: 'Quran readings',
    quranGoal: 'Daily Quran goal',
    journalEntries: 'Journal entries',
    goals: 'Goals',
    charityRecords: 'Charity records',
  },
};

export const erase = {
  title: 'Erase all data',
  explanation:
    'This removes every prayer, fast, reading, journal entry, goal and charity record from this phone. It cannot be undone, so export first if you may want them again.',
  word: 'erase',
  instruction: 'Type “{{word}}” to confirm',
  confirm: 'Erase everything',
};
