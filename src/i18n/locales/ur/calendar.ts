export const calendar = {
  title: 'کیلنڈر',
  goToToday: 'آج پر جائیں',
  editPrayers: 'نمازوں میں ترمیم کریں',
  noFast: 'کوئی روزہ درج نہیں',
  noReading: 'کوئی تلاوت درج نہیں',
  futureDay_one: 'یہ تاریخ کل آئے گی۔',
  futureDay_other: 'یہ تاریخ {{count, number}} دن بعد آئے گی۔',
  eids: {
    eidAlFitr: 'عید الفطر',
    eidAlAdha: 'عید الاضحیٰ',
  },
  marks: {
    complete: 'پانچوں نمازیں',
    partial: 'کچھ نمازیں',
    missed: 'رہ گئیں',
    excused: 'عذر',
    eid: 'عید',
  },
};
