import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {useSelectedDate} from '../../hooks/useSelectedDate';
import {
  FAST_STATUSES,
  type FastStatus,
  findFastLog,
} from '../../model/fasting/fastLog';
import {selectFastLogs} from '../../store/fasting/fastingSelectors';
import type {LocalDate} from '../../utils/localDate';
import CalendarCard from '../Dates/CalendarCard';
import type {DayAppearance} from '../Dates/DayCell';
import MonthGrid from '../Dates/MonthGrid';

const STATUS_APPEARANCES = {
  fasted: {containerColor: 'primary', textColor: 'onPrimary', icon: 'check'},
  not_fasted: {
    containerColor: 'errorContainer',
    textColor: 'error',
    icon: 'close',
  },
  excused: {
    containerColor: 'infoContainer',
    textColor: 'info',
    icon: 'excused',
  },
} as const satisfies Record<FastStatus, DayAppearance>;

const LEGEND_COLORS = {
  fasted: 'primary',
  not_fasted: 'error',
  excused: 'info',
} as const;

const FastingCalendarCard: React.FC = () => {
  const {t, today} = useLocalization();
  const navigation = useNavigation();
  const fastLogs = useAppSelector(selectFastLogs);
  const [month, setMonth] = useSelectedDate();

  const getAppearance = (date: LocalDate): DayAppearance => {
    const status = findFastLog(fastLogs, date)?.status;
    return status
      ? {
          ...STATUS_APPEARANCES[status],
          description: t(`fasting.statuses.${status}`),
        }
      : {};
  };

  return (
    <CalendarCard
      legendItems={FAST_STATUSES.map(status => ({
        label: t(`fasting.statuses.${status}`),
        color: LEGEND_COLORS[status],
        icon: STATUS_APPEARANCES[status].icon,
      }))}>
      <MonthGrid
        month={month}
        onMonthChange={setMonth}
        enabledRange={{end: today}}
        getAppearance={getAppearance}
        onDatePress={date => navigation.navigate('FastSheet', {date})}
      />
    </CalendarCard>
  );
};

export default FastingCalendarCard;
