import React from 'react';
import ActionButton from '../components/ActionButton';
import DaySummaryCard from '../components/Calendar/DaySummaryCard';
import CalendarCard from '../components/Dates/CalendarCard';
import type {DayAppearance} from '../components/Dates/DayCell';
import MonthGrid from '../components/Dates/MonthGrid';
import ScreenLayout from '../components/Layout/ScreenLayout';
import ScreenScrollView from '../components/Layout/ScreenScrollView';
import {describePrayerDay} from '../components/Prayer/describePrayerDay';
import {useLocalization} from '../contexts/LocalizationContext';
import {useAppSelector} from '../hooks/useAppStore';
import {useSelectedDate} from '../hooks/useSelectedDate';
import {getNonFastingDay} from '../model/fasting/fastingOccasions';
import {findTally, type PrayerDayTally} from '../model/prayer/prayerDayTally';
import {FARD_PRAYERS} from '../model/prayer/prayerLog';
import {selectPrayerHistory} from '../store/prayer/prayerSelectors';
import {type LocalDate, toDayNumber} from '../utils/localDate';

const DAY_MARKS = {
  complete: {icon: 'check', color: 'primary'},
  partial: {icon: 'partial', color: 'primary'},
  missed: {icon: 'close', color: 'error'},
  excused: {icon: 'excused', color: 'info'},
  eid: {icon: 'witr', color: 'accent'},
} as const;

type DayMark = keyof typeof DAY_MARKS;

function getPrayerMark({
  prayedCount,
  missedCount,
}: PrayerDayTally): DayMark | null {
  if (prayedCount === 0) {
    return missedCount > 0 ? 'missed' : null;
  }
  return prayedCount === FARD_PRAYERS.length ? 'complete' : 'partial';
}

const CalendarScreen: React.FC = () => {
  const {t, today, hijriOffset, formatList} = useLocalization();
  const history = useAppSelector(selectPrayerHistory);
  const [selectedDate, setSelectedDate] = useSelectedDate();
  const [month, setMonth] = useSelectedDate();

  const getPrayerAppearance = (date: LocalDate): DayAppearance => {
    const tally = findTally(history.tallies, date);
    const isExcused = history.excusedDays.has(toDayNumber(date));
    const mark = isExcused ? 'excused' : getPrayerMark(tally);
    if (!mark) {
      return {};
    }
    const {icon, color} = DAY_MARKS[mark];
    return {
      icon,
      iconColor: color,
      description: describePrayerDay(t, tally.prayedCount, isExcused),
    };
  };

  const getAppearance = (date: LocalDate): DayAppearance => {
    const appearance = getPrayerAppearance(date);
    const nonFastingDay = getNonFastingDay(date, hijriOffset);
    if (!nonFastingDay || nonFastingDay === 'tashriq') {
      return appearance;
    }
    const eidName = t(`calendar.eids.${nonFastingDay}`);
    return {
      containerColor: 'accentFill',
      textColor: 'onAccentFill',
      icon: appearance.icon ?? DAY_MARKS.eid.icon,
      description: appearance.description
        ? formatList([eidName, appearance.description])
        : eidName,
    };
  };

  const showToday = (): void => {
    setMonth(today);
    setSelectedDate(today);
  };

  return (
    <ScreenLayout
      title={t('calendar.title')}
      hasBackButton
      headerAccessory={
        <ActionButton
          label={t('dates.today')}
          accessibilityLabel={t('calendar.goToToday')}
          variant="tonal"
          isCompact
          onPress={showToday}
        />
      }>
      <ScreenScrollView>
        <CalendarCard
          legendItems={(Object.keys(DAY_MARKS) as DayMark[]).map(mark => ({
            ...DAY_MARKS[mark],
            label: t(`calendar.marks.${mark}`),
          }))}>
          <MonthGrid
            month={month}
            onMonthChange={setMonth}
            selectedDate={selectedDate}
            getAppearance={getAppearance}
            onDatePress={setSelectedDate}
          />
        </CalendarCard>
        <DaySummaryCard date={selectedDate} />
      </ScreenScrollView>
    </ScreenLayout>
  );
};

export default CalendarScreen;
