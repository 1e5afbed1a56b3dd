export const errors = {
  retry: 'إعادة المحاولة',
  startup: {
    title: 'تعذّر فتح السجلات',
    message:
      'لم يتغيّر شيء ولم يُحذف شيء. يُرجى التأكد من توفّر مساحة على الهاتف ثم إعادة المحاولة.',
  },
  newerDatabase: {
    title: 'يُرجى تحديث التطبيق',
    message: 'حُفظت السجلات بإصدار أحدث. وهي سليمة، وستُفتح بعد التحديث.',
  },
  render: {
    title: 'حدث خطأ',
    message: 'تعذّر عرض هذه الشاشة. السجلات المحفوظة سليمة.',
  },
};

export const firstLaunch = {
  titles: {
    language: 'اختيار اللغة',
    theme: 'اختيار المظهر',
    location: 'عرض مدينتك؟',
  },
  locationExplanation:
    'تظهر المدينة بجانب تاريخ اليوم وتُحدَّد بها العملة، ويجري البحث عن المدينة داخل هذا الهاتف.',
  step: 'الخطوة {{step, number}} من {{stepCount, number}}',
  start: 'لنبدأ',
  skipLocation: 'البدء دون الموقع',
  restore: 'استعادة من نسخة احتياطية',
};
