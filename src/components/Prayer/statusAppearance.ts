import type {PrayerLogStatus} from '../../model/prayer/prayerLog';
import type {ColorRole} from '../../utils/designTokens';
import type {IconId} from '../iconGlyphs';

interface StatusAppearance {
  icon: IconId;
  fillColor: ColorRole;
  onFillColor: ColorRole;
  /** Legible on a surface. */
  textColor: ColorRole;
}

export const STATUS_APPEARANCES: Record<PrayerLogStatus, StatusAppearance> = {
  on_time: {
    icon: 'check',
    fillColor: 'primary',
    onFillColor: 'onPrimary',
    textColor: 'primary',
  },
  qada: {
    icon: 'late',
    fillColor: 'accentFill',
    onFillColor: 'onAccentFill',
    textColor: 'accent',
  },
  missed: {
    icon: 'close',
    fillColor: 'error',
    onFillColor: 'surface',
    textColor: 'error',
  },
};

export function getStatusTextColor(
  status: PrayerLogStatus | undefined,
): ColorRole {
  return status ? STATUS_APPEARANCES[status].textColor : 'textMuted';
}
