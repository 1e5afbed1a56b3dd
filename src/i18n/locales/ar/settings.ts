export const settings = {
  title: 'الإعدادات',
  summary: 'اللغة والمظهر والقفل والنسخ الاحتياطي',
  groups: {
    display: 'العرض',
    worship: 'العبادة',
    privacy: 'الخصوصية والبيانات',
  },
  language: 'اللغة',
  languages: {
    en: 'الإنجليزية',
    ur: 'الأردية',
    ar: 'العربية',
  },
  theme: 'المظهر',
  themes: {
    system: 'حسب الهاتف',
    light: 'فاتح',
    dark: 'داكن',
  },
  hijri: {
    title: 'ضبط التاريخ الهجري',
    today: 'اليوم {{date}}',
    explanation:
      'يعتمد التطبيق تقويم أم القرى. فإذا اختلفت رؤية الهلال في بلدك أمكن تقديم التاريخ الهجري أو تأخيره يومًا أو يومين، وتبقى السجلات في تواريخها.',
  },
  taraweehHint: 'إظهارها خارج رمضان أيضًا',
  lock: {
    title: 'قفل اليوميات',
    methods: 'الوجه أو البصمة أو رمز المرور',
  },
};

export const location = {
  title: 'الموقع',
  off: 'الموقع متوقف',
  refresh: 'تحديث',
  searching: 'جارٍ تحديد المدينة…',
  openSettings: 'فتح الإعدادات',
  problems: {
    denied: 'ليس للتطبيق إذن باستخدام الموقع، وبقية الميزات تعمل من دونه.',
    timeout:
      'استغرق تحديد الموقع وقتًا طويلًا. يمكن إعادة المحاولة قرب نافذة أو في الخارج.',
    unavailable:
      'تعذّر تحديد الموقع. يُرجى التأكد من تشغيل خدمة الموقع في الهاتف.',
    noCity: 'لم يُعثر على مدينة قريبة.',
  },
};

export const about = {
  title: 'عن التطبيق',
  meaning: 'في الحديث: «أحبّ الأعمال إلى الله أدومها وإن قلّ».',
  version: 'الإصدار {{version}}',
  privacy: {
    title: 'وعد الخصوصية',
    message:
      'لا حساب ولا إعلانات ولا اتصال بالشبكة. لا نجمع شيئًا ولا نشاركه ولا نبيعه، ولا تغادر السجلات هذا الهاتف إلا بتصديرها.',
  },
  creditsTitle: 'المصادر',
  credits: {
    quran: {
      title: 'فهارس القرآن',
      source: 'بتبسيط في الكتابة، من: Tanzil (tanzil.info), CC BY',
    },
    cities: {
      title: 'المدن',
      source: 'بانتقاء وتقريب، من: GeoNames (geonames.org), CC BY 4.0',
    },
    names: {
      title: 'أسماء الدول والعملات',
      source: 'Unicode CLDR, Unicode License v3',
    },
    fonts: {
      title: 'الخطوط',
      source:
        'Sora, IBM Plex Sans Arabic, Noto Nastaliq Urdu, Amiri: SIL OFL 1.1',
    },
    icons: {
      title: 'الأيقونات',
      source: 'Lucide, ISC License',
    },
  },
};
