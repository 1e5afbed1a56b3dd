export const backup = {
  export: 'ڈیٹا ایکسپورٹ کریں',
  import: 'ڈیٹا امپورٹ کریں',
  lastExport: 'آخری ایکسپورٹ: {{date}}',
  neverExported: 'ابھی ایکسپورٹ نہیں ہوا',
  exportWarning:
    'فائل میں آپ کی ڈائری بھی ہوتی ہے۔ جس کے پاس فائل ہو وہ اسے پڑھ سکتا ہے۔',
  exportFailed:
    'فائل نہیں بن سکی۔ دیکھ لیں کہ فون میں جگہ خالی ہے، پھر دوبارہ کوشش کریں۔',
  imported: 'آپ کا بیک اپ امپورٹ ہو گیا۔',
  nothingChanged: 'کچھ تبدیل نہیں ہوا۔',
  recordNumber: 'اندراج {{position, number}}',
  fieldName: 'خانہ «{{field}}»',
  missingValue: 'ضروری معلومات موجود نہیں۔',
  confirm: {
    title: 'یہ بیک اپ امپورٹ کریں؟',
    message: 'یہ اس فون کے موجودہ تمام اندراجات اور ترتیبات کی جگہ لے لے گا۔',
    exportedOn: '{{date}} کا بیک اپ',
    arrivesUnlocked:
      'اس بیک اپ کی ڈائری مقفل تھی۔ اس فون پر پاس کوڈ یا فنگر پرنٹ نہ ہونے کی وجہ سے وہ بغیر قفل کے آئے گی۔',
    replace: 'میرا ڈیٹا بدل دیں',
    restore: 'بحال کریں',
  },
  rejections: {
    empty: 'یہ فائل خالی ہے، اس لیے بیک اپ نہیں۔',
    malformed: 'یہ فائل ادھوری یا خراب ہے، یا بیک اپ نہیں۔',
    notBackup: 'یہ فائل ثبات کا بیک اپ نہیں۔',
    newerVersion:
      'یہ بیک اپ ثبات کے نئے ورژن کا ہے۔ پہلے ایپ اپ ڈیٹ کریں، پھر امپورٹ کریں۔',
    tooLarge: 'یہ فائل 100 میگابائٹ سے بڑی ہے اور امپورٹ نہیں ہو سکتی۔',
    unreadable: 'یہ فائل متن کے طور پر پڑھی نہیں جا سکی۔',
    invalidRecord: 'اس بیک اپ میں خرابی ہے ({{location}}): {{reason}}',
  },
  sections: {
    exportedAt: 'ایکسپورٹ کی تاریخ',
    settings: 'ترتیبات',
    prayerLogs: 'نمازیں',
    excusedDays: 'عذر کے دن',
    fastLogs: 'روزے',
    quranCycles: 'ختمِ قرآن',
    paraProgress: 'پاروں کی پیش رفت',
    readingLogs: 'تلاوتیں',
    quranGoal: 'تلاوت کا روزانہ ہدف',
    journalEntries: 'تحریریں',
    goals: 'اہداف',
    charityRecords: 'زکوٰۃ و صدقات',
  },
};

export const erase = {
  title: 'سارا ڈیٹا مٹائیں',
  explanation:
    'اس سے تمام نمازوں، روزوں، تلاوتوں، تحریروں، اہداف اور صدقات کا ریکارڈ اس فون سے مٹ جائے گا۔ یہ واپس نہیں آ سکے گا، اس لیے ضرورت ہو تو پہلے ایکسپورٹ کر لیں۔',
  word: 'حذف',
  instruction: 'تصدیق کے لیے «{{word}}» لکھیں',
  confirm: 'سب کچھ مٹا دیں',
};
