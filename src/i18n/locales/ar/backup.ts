export const backup = {
  export: 'تصدير البيانات',
  import: 'استيراد البيانات',
  lastExport: 'آخر تصدير: {{date}}',
  neverExported: 'لم تُصدَّر بعد',
  exportWarning: 'يضم الملف اليوميات، ويستطيع قراءتها كل من يحصل عليه.',
  exportFailed:
    'تعذّر إنشاء الملف. يُرجى التأكد من توفّر مساحة على الهاتف ثم إعادة المحاولة.',
  imported: 'استُوردت النسخة الاحتياطية.',
  nothingChanged: 'لم يتغيّر شيء.',
  recordNumber: 'السجل {{position, number}}',
  fieldName: 'الحقل «{{field}}»',
  missingValue: 'تنقص قيمة مطلوبة.',
  confirm: {
    title: 'استيراد هذه النسخة؟',
    message: 'ستحلّ محلّ كل السجلات والإعدادات الموجودة الآن على هذا الهاتف.',
    exportedOn: 'صُدِّرت في {{date}}',
    arrivesUnlocked:
      'كانت اليوميات مقفلة في هذه النسخة، وستُستورد بلا قفل لأن هذا الهاتف بلا رمز مرور أو بصمة.',
    replace: 'استبدال بياناتي',
    restore: 'استعادة',
  },
  rejections: {
    empty: 'هذا الملف فارغ، فليس نسخة احتياطية.',
    malformed: 'هذا الملف ناقص أو تالف أو ليس نسخة احتياطية.',
    notBackup: 'هذا الملف ليس نسخة احتياطية من ثبات.',
    newerVersion: 'هذه النسخة من إصدار أحدث. يلزم تحديث التطبيق قبل استيرادها.',
    tooLarge: 'حجم الملف يتجاوز ١٠٠ ميغابايت، فلا يمكن استيراده.',
    unreadable: 'تعذّرت قراءة هذا الملف نصًّا.',
    invalidRecord: 'في هذه النسخة خطأ ({{location}}): {{reason}}',
  },
  sections: {
    exportedAt: 'تاريخ التصدير',
    settings: 'الإعدادات',
    prayerLogs: 'الصلوات',
    excusedDays: 'أيام العذر',
    fastLogs: 'أيام الصيام',
    quranCycles: 'الختمات',
    paraProgress: 'تقدّم الأجزاء',
    readingLogs: 'التلاوات',
    quranGoal: 'الوِرد اليومي',
    journalEntries: 'الخواطر',
    goals: 'الأهداف',
    charityRecords: 'الزكاة والصدقة',
  },
};

export const erase = {
  title: 'مسح كل البيانات',
  explanation:
    'يحذف هذا من الهاتف كل سجلات الصلاة والصيام والتلاوة والخواطر والأهداف والصدقات. ولا يمكن التراجع عنه، فالأفضل تصديرها أولًا.',
  word: 'مسح',
  instruction: 'للتأكيد يُرجى كتابة «{{word}}»',
  confirm: 'مسح كل شيء',
};
