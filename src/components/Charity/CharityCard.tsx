import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import type {CharityRecord} from '../../model/charity/charityRecord';
import {spacingScale} from '../../utils/designTokens';
import AppText from '../AppText';
import Card from '../Card';
import IconBadge from '../IconBadge';
import {layoutStyles} from '../layoutStyles';
import UserText from '../UserText';

const OBLIGATION_BADGES = {
  obligatory: {icon: 'coins', tone: 'primary'},
  voluntary: {icon: 'charity', tone: 'accent'},
} as const;

interface CharityCardProps {
  record: CharityRecord;
}

const CharityCard: React.FC<CharityCardProps> = ({record}) => {
  const {t, formatAmount, formatRelativeDate} = useLocalization();
  const navigation = useNavigation();

  return (
    <Card
      onPress={() => navigation.navigate('CharitySheet', {record})}
      style={[layoutStyles.wideRow, styles.card]}>
      <IconBadge {...OBLIGATION_BADGES[record.obligation]} />
      <View style={layoutStyles.fill}>
        <AppText variant="label">{t(`charity.types.${record.type}`)}</AppText>
        <UserText variant="caption" color="textMuted" numberOfLines={1}>
          {record.note ?? t(`charity.obligations.${record.obligation}`)}
        </UserText>
      </View>
      <View style={styles.amount}>
        <AppText variant="label" typeface="numeric">
          {formatAmount(Number(record.amount), record.currency)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatRelativeDate(record.date, 'short')}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: spacingScale.md},
  amount: {alignItems: 'flex-end', maxWidth: '52%'},
});

export default React.memo(CharityCard);
