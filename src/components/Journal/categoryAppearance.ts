import type {JournalCategory} from '../../model/journal/journalEntry';
import type {Tone} from '../../utils/designTokens';

export const CATEGORY_TONES: Record<JournalCategory, Tone> = {
  reflection: 'primary',
  gratitude: 'accent',
  dua: 'info',
};
