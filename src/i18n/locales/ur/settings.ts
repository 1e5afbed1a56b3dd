export const settings = {
  title: 'ترتیبات',
  summary: 'زبان، تھیم، قفل اور بیک اپ',
  groups: {
    display: 'ظاہری شکل',
    worship: 'عبادت',
    privacy: 'رازداری اور ڈیٹا',
  },
  language: 'زبان',
  languages: {
    en: 'انگریزی',
    ur: 'اردو',
    ar: 'عربی',
  },
  theme: 'تھیم',
  themes: {
    system: 'فون کے مطابق',
    light: 'روشن',
    dark: 'تاریک',
  },
  hijri: {
    title: 'ہجری تاریخ کی درستی',
    today: 'آج {{date}} ہے',
    explanation:
      'ثبات ام القریٰ کیلنڈر پر چلتا ہے۔ آپ کے ہاں چاند کسی اور دن نظر آئے تو ہجری تاریخ دو دن تک آگے یا پیچھے کر لیں۔ آپ کے اندراجات اپنی تاریخوں پر رہیں گے۔',
  },
  taraweehHint: 'رمضان کے علاوہ بھی دکھائیں',
  lock: {
    title: 'ڈائری کا قفل',
    methods: 'چہرہ، فنگر پرنٹ یا پاس کوڈ',
  },
};

export const location = {
  title: 'مقام',
  off: 'مقام بند ہے',
  refresh: 'تازہ کریں',
  searching: 'شہر تلاش ہو رہا ہے…',
  openSettings: 'ترتیبات کھولیں',
  problems: {
    denied: 'ثبات کو مقام جاننے کی اجازت نہیں۔ باقی سب اس کے بغیر بھی چلتا ہے۔',
    timeout:
      'مقام معلوم کرنے میں بہت دیر لگی۔ کھڑکی کے پاس یا باہر دوبارہ کوشش کریں۔',
    unavailable:
      'مقام معلوم نہیں ہو سکا۔ دیکھ لیں کہ فون میں مقام کی سہولت فعال ہے۔',
    noCity: 'آپ کے قریب کوئی شہر نہیں ملا۔',
  },
};

export const about = {
  title: 'تعارف',
  meaning: 'ثبات یعنی ثابت قدمی۔',
  version: 'ورژن {{version}}',
  privacy: {
    title: 'رازداری کا وعدہ',
    message:
      'ثبات میں نہ اکاؤنٹ ہے، نہ اشتہار، نہ انٹرنیٹ کا استعمال۔ کچھ بھی جمع، شیئر یا فروخت نہیں کیا جاتا۔ آپ کا ریکارڈ صرف ایکسپورٹ کرنے پر اس فون سے باہر جاتا ہے۔',
  },
  creditsTitle: 'ماخذ اور شکریہ',
  credits: {
    quran: {
      title: 'قرآن کی فہرستیں',
      source: 'ہجے آسان کر کے، ماخذ: Tanzil (tanzil.info), CC BY',
    },
    cities: {
      title: 'شہر',
      source:
        'انتخاب اور تخمینے کے ساتھ، ماخذ: GeoNames (geonames.org), CC BY 4.0',
    },
    names: {
      title: 'ملکوں اور کرنسیوں کے نام',
      source: 'Unicode CLDR, Unicode License v3',
    },
    fonts: {
      title: 'فونٹ',
      source:
        'Sora, IBM Plex Sans Arabic, Noto Nastaliq Urdu, Amiri: SIL OFL 1.1',
    },
    icons: {
      title: 'آئیکن',
      source: 'Lucide, ISC License',
    },
  },
};
