import uniq from 'lodash-es/uniq';
import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useRepositoryQuery} from '../../hooks/useRepositoryQuery';
import {getCurrencyName} from '../../model/charity/currencies';
import type {Repository} from '../../services/db/Repository';
import ChoiceChips from '../ChoiceChips';
import {buildOptions} from '../choiceOption';
import LabeledField from '../LabeledField';
import PickerButton from '../PickerButton';

function readUsedCurrencies(repository: Repository): string[] {
  return repository.readUsedCurrencies();
}

interface CurrencyFieldProps {
  currency: string;
  defaultCurrency: string;
  onChange(currency: string): void;
  onOpenList(): void;
}

const CurrencyField: React.FC<CurrencyFieldProps> = ({
  currency,
  defaultCurrency,
  onChange,
  onOpenList,
}) => {
  const {t, language, joinDetails} = useLocalization();
  const shortcuts = uniq([
    defaultCurrency,
    ...useRepositoryQuery('charity', readUsedCurrencies),
  ]);

  return (
    <LabeledField label={t('charity.currency')}>
      <PickerButton
        label={t('charity.currency')}
        icon="coins"
        valueText={joinDetails([getCurrencyName(currency, language), currency])}
        onPress={onOpenList}
      />
      {shortcuts.length > 1 && (
        <ChoiceChips
          accessibilityLabel={t('common.quickPicks')}
          options={buildOptions(shortcuts, String)}
          value={currency}
          onChange={onChange}
        />
      )}
    </LabeledField>
  );
};

export default CurrencyField;
