export const calendar = {
  title: 'التقويم',
  goToToday: 'الانتقال إلى اليوم',
  editPrayers: 'تعديل الصلوات',
  noFast: 'لم يُسجَّل صيام',
  noReading: 'لم تُسجَّل تلاوة',
  futureDay_zero: 'يحلّ هذا اليوم بعد {{count, number}} يوم.',
  futureDay_one: 'يحلّ هذا اليوم غدًا.',
  futureDay_two: 'يحلّ هذا اليوم بعد يومين.',
  futureDay_few: 'يحلّ هذا اليوم بعد {{count, number}} أيام.',
  futureDay_many: 'يحلّ هذا اليوم بعد {{count, number}} يومًا.',
  futureDay_other: 'يحلّ هذا اليوم بعد {{count, number}} يوم.',
  eids: {
    eidAlFitr: 'عيد الفطر',
    eidAlAdha: 'عيد الأضحى',
  },
  marks: {
    complete: 'الصلوات الخمس',
    partial: 'بعضها',
    missed: 'فائتة',
    excused: 'عذر',
    eid: 'العيد',
  },
};
