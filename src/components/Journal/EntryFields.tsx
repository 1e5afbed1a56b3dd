import React from 'react';
import {StyleSheet} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import type {Form} from '../../hooks/useForm';
import {
  JOURNAL_CATEGORIES,
  type JournalDraft,
  type JournalEntry,
} from '../../model/journal/journalEntry';
import {MIN_TOUCH_SIZE, spacingScale} from '../../utils/designTokens';
import AppTextInput from '../AppTextInput';
import Card from '../Card';
import ChoiceChips from '../ChoiceChips';
import {buildOptions} from '../choiceOption';
import DateInput from '../Dates/DateInput';
import Divider from '../Divider';
import FieldError from '../FieldError';

interface EntryFieldsProps {
  form: Form<JournalDraft, JournalEntry>;
}

const EntryFields: React.FC<EntryFieldsProps> = ({
  form: {values, errors, setValues},
}) => {
  const {t, today} = useLocalization();

  return (
    <>
      <ChoiceChips
        accessibilityLabel={t('common.category')}
        options={buildOptions(JOURNAL_CATEGORIES, category =>
          t(`journal.categories.${category}`),
        )}
        value={values.category}
        onChange={category => setValues({category})}
      />
      <Card style={styles.page}>
        <AppTextInput
          aria-label={t('common.title')}
          placeholder={t('journal.titlePlaceholder')}
          variant="subheading"
          value={values.title}
          onChangeText={title => setValues({title})}
          style={styles.title}
        />
        <FieldError error={errors.title} />
        <Divider />
        <FieldError error={errors.body} />
        {/* The body takes the space above the keyboard and scrolls its own text, which keeps the caret in view. */}
        <AppTextInput
          aria-label={t('journal.body')}
          placeholder={t(`journal.prompts.${values.category}`)}
          multiline
          autoFocus={values.entryId === null}
          value={values.body}
          onChangeText={body => setValues({body})}
          style={styles.body}
        />
      </Card>
      <DateInput
        label={t('common.date')}
        value={values.date}
        enabledRange={{end: today}}
        onChange={date => setValues({date})}
        error={errors.date}
      />
    </>
  );
};

const styles = StyleSheet.create({
  page: {flexGrow: 1, gap: spacingScale.sm, paddingVertical: spacingScale.sm},
  title: {minHeight: MIN_TOUCH_SIZE, padding: 0},
  body: {flexGrow: 1, height: 96, padding: 0},
});

export default EntryFields;
