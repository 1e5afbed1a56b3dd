export const calendar = {
  title: 'کیلنڈر',
  editPrayers: 'نمازوں میں ترمیم کریں',
  noFast: 'کوئی روزہ درج نہیں',
  noReading: 'کوئی تلاوت درج نہیں',
  futureDay_one: 'یہ دن کل ہے۔',
  futureDay_other: 'اس دن میں {{count, number}} دن باقی ہیں۔',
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
