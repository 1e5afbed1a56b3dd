export const errors = {
  retry: 'Try again',
  startup: {
    title: 'Your records could not be opened',
    message:
      'Nothing has been changed or deleted. Check that your phone has free storage, then try again.',
  },
  newerDatabase: {
    title: 'Please update Thabat',
    message:
      'Your records were saved by a newer version. They are safe, and will open after the update.',
  },
  render: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your saved records are safe.',
  },
};

export const firstLaunch = {
  titles: {
    language: 'Choose your language',
    theme: 'Choose your theme',
    location: 'Show your city?',
  },
  locationExplanation:
    "Your city appears beside today's date and sets your currency. It is looked up on this phone.",
  step: 'Step {{step, number}} of {{stepCount, number}}',
  start: 'Get started',
  skipLocation: 'Skip and get started',
  restore: 'Restore from a backup',
};
