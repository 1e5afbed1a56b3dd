import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart, type stackDataItem} from 'react-native-gifted-charts';
import {useLocalization} from '../../contexts/LocalizationContext';
import {usePalette} from '../../contexts/ThemeContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {type DayStatusMap, FARD_PRAYERS} from '../../model/prayer/prayerLog';
import {
  selectPrayerHistory,
  selectRecentStatuses,
} from '../../store/prayer/prayerSelectors';
import type {Palette} from '../../utils/designTokens';
import {
  DAYS_PER_WEEK,
  getTrailingRange,
  listDates,
  toDayNumber,
} from '../../utils/localDate';
import GridText from '../GridText';
import {FIXED_DIRECTION_STYLE, layoutStyles} from '../layoutStyles';
import Legend from '../Legend';

const CHART_HEIGHT = 104;
const MAX_BAR_WIDTH = 28;

function buildBar(
  statuses: DayStatusMap,
  isExcused: boolean,
  palette: Palette,
): stackDataItem {
  const onTimeCount = FARD_PRAYERS.filter(
    prayer => statuses[prayer] === 'on_time',
  ).length;
  const qadaCount = FARD_PRAYERS.filter(
    prayer => statuses[prayer] === 'qada',
  ).length;
  const segments = isExcused
    ? [{value: FARD_PRAYERS.length, color: palette.infoFill}]
    : [
        {value: onTimeCount, color: palette.primary},
        {value: qadaCount, color: palette.accentFill},
        {
          value: FARD_PRAYERS.length - onTimeCount - qadaCount,
          color: palette.divider,
        },
      ];
  return {stacks: segments.filter(segment => segment.value > 0)};
}

interface PrayerBarChartProps {
  dayCount: number;
}

/** One bar a day, split into prayers on time and late. */
const PrayerBarChart: React.FC<PrayerBarChartProps> = ({dayCount}) => {
  const palette = usePalette();
  const {t, today, direction, formatWeekday, formatRelativeDate} =
    useLocalization();
  const statusesByDate = useAppSelector(selectRecentStatuses);
  const excusedDays = useAppSelector(
    state => selectPrayerHistory(state).excusedDays,
  );
  const [width, setWidth] = useState(0);

  const range = getTrailingRange(today, dayCount);
  const dates = listDates(range);
  const columnWidth = width / dayCount;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.7);
  const barGap = columnWidth - barWidth;
  const bars = dates.map(date =>
    buildBar(
      statusesByDate[date] ?? {},
      excusedDays.has(toDayNumber(date)),
      palette,
    ),
  );
  const hasWeekdayLabels = dayCount <= DAYS_PER_WEEK;

  return (
    <View aria-hidden style={layoutStyles.stack}>
      <View
        style={[
          styles.chart,
          FIXED_DIRECTION_STYLE,
          {paddingHorizontal: barGap / 2},
        ]}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <BarChart
            stackData={direction === 'rtl' ? bars.reverse() : bars}
            width={width}
            height={CHART_HEIGHT}
            maxValue={FARD_PRAYERS.length}
            barWidth={barWidth}
            spacing={barGap}
            initialSpacing={0}
            endSpacing={0}
            stackBorderRadius={barWidth / 3}
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisExtraHeight={0}
            yAxisThickness={0}
            xAxisThickness={0}

            hideRules
            disableScroll
            disablePress
          />
        )}
      </View>
      <View style={styles.labels}>
        {(hasWeekdayLabels ? dates : [range.start, range.end]).map(date => (
          <GridText
            key={date}
            variant="footnote"
            typeface="compact"
            color="textMuted"
            style={hasWeekdayLabels && layoutStyles.fill}>
            {hasWeekdayLabels
              ? formatWeekday(date)
              : formatRelativeDate(date, 'short')}
          </GridText>
        ))}
      </View>
      <Legend
        items={[
          {label: t('prayer.statuses.on_time'), color: 'primary'},
          {label: t('prayer.statuses.qada'), color: 'accentFill'},
          {label: t('prayer.excused'), color: 'infoFill'},
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {height: CHART_HEIGHT, overflow: 'hidden'},
  labels: {flexDirection: 'row', justifyContent: 'space-between'},
});

export default PrayerBarChart;
