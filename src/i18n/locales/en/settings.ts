export const settings = {
  title: 'Settings',
  summary: 'Language, theme, lock and backup',
  groups: {
    display: 'Display',
    worship: 'Worship',
    privacy: 'Privacy and data',
  },
  language: 'Language',
  languages: {
    en: 'English',
    ur: 'Urdu',
    ar: 'Arabic',
  },
  theme: 'Theme',
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  hijri: {
    title: 'Hijri adjustment',
    today: 'Today is {{date}}',
    explanation:
      'Thabat follows the Umm al-Qura calendar. If the moon is sighted on another day where you live, move the Hijri date by up to two days. Your records stay on their dates.',
  },
  taraweehHint: 'Also show outside Ramadan',
  lock: {
    title: 'Journal lock',
    methods: 'Face, fingerprint or passcode',
  },
};

export const location = {
  title: 'Location',
  off: 'Location off',
  refresh: 'Refresh',
  searching: 'Finding your city…',
  openSettings: 'Open settings',
  problems: {
    denied:
      'Thabat is not allowed to use your location. Everything else works without it.',
    timeout:
      'Finding your position took too long. Try again near a window or outside.',
    unavailable:
      'Your position could not be found. Check that location is turned on for this phone.',
    noCity: 'No city was found near you.',
  },
};

export const about = {
  title: 'About',
  meaning: 'Thabat means steadfastness.',
  version: 'Version {{version}}',
  privacy: {
    title: 'Our privacy promise',
    message:
      'Thabat has no account, no advertising and no network access. Nothing is collected, shared or sold. Your records leave this phone only when you export them.',
  },
  creditsTitle: 'Credits',
  credits: {
    quran: {
      title: 'Quran tables',
      source: 'From Tanzil (tanzil.info), CC BY, with simplified spellings',
    },
    cities: {
      title: 'Cities',
      source:
        'City data from GeoNames (geonames.org), CC BY 4.0, filtered and rounded',
    },
    names: {
      title: 'Country and currency names',
      source: 'Unicode CLDR, Unicode License v3',
    },
    fonts: {
      title: 'Fonts',
      source:
        'Sora, IBM Plex Sans Arabic, Noto Nastaliq Urdu, Amiri: SIL OFL 1.1',
    },
    icons: {
      title: 'Icons',
      source: 'Lucide, ISC License',
    },
  },
};
