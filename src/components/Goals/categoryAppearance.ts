import type {GoalCategory} from '../../model/goals/goal';
import type {Tone} from '../../utils/designTokens';
import type {IconId} from '../iconGlyphs';

export const CATEGORY_APPEARANCES: Record<
  GoalCategory,
  {icon: IconId; tone: Tone}
> = {
  quran: {icon: 'quran', tone: 'info'},
  prayer: {icon: 'prayer', tone: 'primary'},
  charity: {icon: 'charity', tone: 'accent'},
  memorisation: {icon: 'memorisation', tone: 'info'},
  other: {icon: 'goal', tone: 'primary'},
};
