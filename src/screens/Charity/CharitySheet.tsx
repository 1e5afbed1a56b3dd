import React, {useState} from 'react';
import AppText from '../../components/AppText';
import CurrencyField from '../../components/Charity/CurrencyField';
import {buildOptions} from '../../components/choiceOption';
import DateInput from '../../components/Dates/DateInput';
import LabeledInput from '../../components/LabeledInput';
import BottomSheet from '../../components/Layout/BottomSheet';
import FormActions from '../../components/Layout/FormActions';
import SearchSheet from '../../components/Layout/SearchSheet';
import PreferenceRow from '../../components/PreferenceRow';
import SegmentedField from '../../components/SegmentedField';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {useCommitAndClose} from '../../hooks/useCommitAndClose';
import {useForm} from '../../hooks/useForm';
import {parseCharityForm} from '../../model/charity/charityForm';
import {CHARITY_TYPES} from '../../model/charity/charityRecord';
import {
  getCurrencyName,
  getDefaultCurrency,
  searchCurrencies,
} from '../../model/charity/currencies';
import {
  deleteCharityRecord,
  saveCharityRecord,
} from '../../store/charity/charityThunks';
import type {RootScreenProps} from '../../types/routes';
import {parseNumberInput} from '../../utils/numberParser';

const CharitySheet: React.FC<RootScreenProps<'CharitySheet'>> = ({route}) => {
  const {t, today, language, formatDigits, formatAmount} = useLocalization();
  const commitAndClose = useCommitAndClose();
  const {record} = route.params;
  const defaultCurrency = useAppSelector(state =>
    getDefaultCurrency(state.settings.countryCode),
  );
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const {values, errors, isDirty, setValues, submit} = useForm(
    {
      type: record?.type ?? 'sadqa',
      amount: record ? formatDigits(record.amount.replace(/\.00$/, '')) : '',
      currency: record?.currency ?? defaultCurrency,
      date: record?.date ?? today,
      note: record?.note ?? '',
    },
    fields => parseCharityForm(fields, record, today),
  );
  const amount = parseNumberInput(values.amount).value;

  const selectCurrency = (currency: string): void => {
    setIsChoosingCurrency(false);
    setValues({currency});
  };

  if (isChoosingCurrency) {
    return (
      <SearchSheet
        title={t('charity.currency')}
        searchLabel={t('charity.searchCurrency')}
        findItems={query => searchCurrencies(query, language)}
        renderItem={code => (
          <PreferenceRow title={getCurrencyName(code, language)}>
            <AppText variant="label" language="en" color="primary">
              {code}
            </AppText>
          </PreferenceRow>
        )}
        onSelect={selectCurrency}
        onCancel={() => setIsChoosingCurrency(false)}
      />
    );
  }
  return (
    <BottomSheet
      title={t(record ? 'charity.edit' : 'charity.add')}
      isDirty={isDirty}
      actions={
        <FormActions
          onSave={() =>
            submit(next =>
              commitAndClose(saveCharityRecord(next, record ?? null)),
            )
          }
          onDelete={
            record && (() => commitAndClose(deleteCharityRecord(record)))
          }
        />
      }>
      <SegmentedField
        label={t('common.type')}
        hint={t(`charity.typeHints.${values.type}`)}
        options={buildOptions(CHARITY_TYPES, type =>
          t(`charity.types.${type}`),
        )}
        value={values.type}
        onChange={type => setValues({type})}
      />
      <LabeledInput
        label={t('charity.amount')}
        hint={
          amount === undefined
            ? undefined
            : formatAmount(amount, values.currency)
        }
        inputMode="decimal"
        value={values.amount}
        onChangeText={text => setValues({amount: text})}
        error={errors.amount}
      />
      <CurrencyField
        currency={values.currency}
        defaultCurrency={defaultCurrency}
        onChange={selectCurrency}
        onOpenList={() => setIsChoosingCurrency(true)}
      />
      <DateInput
        label={t('common.date')}
        value={values.date}
        enabledRange={{end: today}}
        onChange={date => setValues({date})}
        error={errors.date}
      />
      <LabeledInput
        label={t('charity.note')}
        placeholder={t('charity.notePlaceholder')}
        multiline
        value={values.note}
        onChangeText={note => setValues({note})}
        error={errors.note}
      />
    </BottomSheet>
  );
};

export default CharitySheet;
