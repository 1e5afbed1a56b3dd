export const calendar = {
  title: 'Calendar',
  goToToday: 'Go to today',
  editPrayers: 'Edit prayers',
  noFast: 'No fast recorded',
  noReading: 'No reading logged',
  futureDay_one: 'This day is tomorrow.',
  futureDay_other: 'This day is {{count, number}} days from now.',
  eids: {
    eidAlFitr: 'Eid al-Fitr',
    eidAlAdha: 'Eid al-Adha',
  },
  marks: {
    complete: 'All five',
    partial: 'Some',
    missed: 'Missed',
    excused: 'Excused',
    eid: 'Eid',
  },
};
