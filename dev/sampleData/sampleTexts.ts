import type {JournalEntry} from '../../src/model/journal/journalEntry';
import type {Language} from '../../src/utils/language';

interface SampleTexts {
  entries: Pick<JournalEntry, 'category' | 'title' | 'body'>[];
  charityNotes: string[];
}

const DUA_FOR_PARENTS = 'رَبِّ ارْحَمْهُمَا كَمَا رَبَّيَانِي صَغِيرًا';

export const SAMPLE_TEXTS: Record<Language, SampleTexts> = {
  en: {
    entries: [
      {
        category: 'gratitude',
        title: 'Iftar with the neighbours',
        body: 'They brought dates and stayed for Maghrib. The house has not been this full in a long time.',
      },
      {category: 'dua', title: 'For my parents', body: DUA_FOR_PARENTS},
      {
        category: 'reflection',
        title: 'Slower in sujood',
        body: 'I tried not to hurry today. Fewer words, and I meant more of them. It is strange how much of the day changes when the first prayer is not rushed. I want to remember that on the mornings when the alarm feels early and the floor is cold, and to go to bed in time for it.',
      },
      {
        category: 'reflection',
        title: null,
        body: 'Read Surah Hud on the bus and missed my stop. Worth it.',
      },
    ],
    charityNotes: [
      'Iftar at the masjid',
      'School fees',
      'Water well fund',
      'Winter blankets',
    ],
  },
  ur: {
    entries: [
      {
        category: 'gratitude',
        title: 'پڑوسیوں کے ساتھ افطار',
        body: 'وہ کھجوریں لائے اور مغرب تک رکے۔ گھر میں بہت دنوں بعد اتنی رونق ہوئی۔',
      },
      {category: 'dua', title: 'والدین کے لیے', body: DUA_FOR_PARENTS},
      {
        category: 'reflection',
        title: 'سجدے میں ٹھہراؤ',
        body: 'آج جلدی نہ کرنے کی کوشش کی۔ الفاظ کم تھے مگر دل حاضر تھا۔',
      },
      {
        category: 'reflection',
        title: null,
        body: 'Read Surah Hud on the bus and missed my stop.',
      },
    ],
    charityNotes: [
      'مسجد میں افطار',
      'اسکول کی فیس',
      'پانی کا کنواں',
      'سردیوں کے کمبل',
    ],
  },
  ar: {
    entries: [
      {
        category: 'gratitude',
        title: 'إفطار مع الجيران',
        body: 'جاؤوا بالتمر وبقوا إلى صلاة المغرب. لم يمتلئ البيت هكذا منذ زمن طويل.',
      },
      {category: 'dua', title: 'لوالديّ', body: DUA_FOR_PARENTS},
      {
        category: 'reflection',
        title: 'طمأنينة السجود',
        body: 'حاولت اليوم ألا أستعجل. كلمات أقل وحضور قلب أكثر.',
      },
      {
        category: 'reflection',
        title: null,
        body: 'Read Surah Hud on the bus and missed my stop.',
      },
    ],
    charityNotes: [
      'إفطار في المسجد',
      'رسوم مدرسية',
      'حفر بئر',
      'بطانيات الشتاء',
    ],
  },
};
