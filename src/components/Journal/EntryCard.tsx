import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import type {JournalEntry} from '../../model/journal/journalEntry';
import {spacingScale} from '../../utils/designTokens';
import AppText from '../AppText';
import Card from '../Card';
import {layoutStyles} from '../layoutStyles';
import Pill from '../Pill';
import UserText from '../UserText';
import {CATEGORY_TONES} from './categoryAppearance';

/** More than three lines hold on a tablet; the rest of a long body is never laid out. */
const EXCERPT_LENGTH = 400;

interface EntryCardProps {
  entry: JournalEntry;
}

const EntryCard: React.FC<EntryCardProps> = ({
  entry: {id, date, title, body, category},
}) => {
  const {t, formatRelativeDate, formatHijriDay, joinDetails} =
    useLocalization();
  const navigation = useNavigation();

  return (
    <Card
      onPress={() => navigation.navigate('JournalEditor', {entryId: id})}
      style={layoutStyles.stack}>
      <View style={[layoutStyles.wrappingRow, styles.heading]}>
        <Pill
          label={t(`journal.categories.${category}`)}
          icon={category}
          tone={CATEGORY_TONES[category]}
        />
        <AppText variant="caption" color="textMuted">
          {joinDetails([
            formatRelativeDate(date, 'short'),
            formatHijriDay(date),
          ])}
        </AppText>
      </View>
      <View style={styles.text}>
        {title !== null && (
          <UserText variant="subheading" numberOfLines={2} isAlignedByScript>
            {title}
          </UserText>
        )}
        <UserText
          color={title === null ? 'text' : 'textMuted'}
          numberOfLines={3}
          isAlignedByScript>
          {body.trim().slice(0, EXCERPT_LENGTH)}
        </UserText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {justifyContent: 'space-between'},
  text: {gap: spacingScale.xs},
});

export default React.memo(EntryCard);
