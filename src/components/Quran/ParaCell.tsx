import React from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Polygon} from 'react-native-svg';
import {useLocalization} from '../../contexts/LocalizationContext';
import {usePalette} from '../../contexts/ThemeContext';
import type {ParaState} from '../../model/quran/quranRecords';
import type {ColorRole} from '../../utils/designTokens';
import {getStarPoints, STAR_VIEW_BOX} from '../Artwork/shapePaths';
import GridText from '../GridText';
import {layoutStyles} from '../layoutStyles';
import TouchTarget from '../TouchTarget';

/** Without colour, the states are a faint star, a heavy outline and a solid star. */
const STAR_APPEARANCES: Record<
  ParaState,
  {fill: ColorRole; stroke: ColorRole; strokeWidth: number; text: ColorRole}
> = {
  not_started: {
    fill: 'background',
    stroke: 'divider',
    strokeWidth: 2,
    text: 'textMuted',
  },
  in_progress: {
    fill: 'accentContainer',
    stroke: 'accentFill',
    strokeWidth: 5,
    text: 'accent',
  },
  complete: {
    fill: 'primary',
    stroke: 'primary',
    strokeWidth: 2,
    text: 'onPrimary',
  },
};

const STAR_POINTS = getStarPoints(45);

interface ParaCellProps {
  para: number;
  state: ParaState;
  onPress(para: number): void;
}

const ParaCell: React.FC<ParaCellProps> = ({para, state, onPress}) => {
  const palette = usePalette();
  const {t, formatDigits} = useLocalization();
  const {fill, stroke, strokeWidth, text} = STAR_APPEARANCES[state];

  return (
    <TouchTarget
      aria-label={t('common.labeledValue', {
        label: t('quran.paraNumber', {para}),
        value: t(`quran.states.${state}`),
      })}
      onPress={() => onPress(para)}
      style={styles.cell}>
      <Svg width="100%" height={54} viewBox={STAR_VIEW_BOX}>
        <Polygon
          points={STAR_POINTS}
          fill={palette[fill]}
          stroke={palette[stroke]}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, layoutStyles.centered]}>
        <GridText variant="label" typeface="numeric" color={text}>
          {formatDigits(para)}
        </GridText>
      </View>
    </TouchTarget>
  );
};

const styles = StyleSheet.create({cell: {width: '16.66%'}});

export default React.memo(ParaCell);
