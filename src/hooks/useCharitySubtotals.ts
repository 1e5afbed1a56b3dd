import {useCallback} from 'react';
import {useLocalization} from '../contexts/LocalizationContext';
import {
  type CharitySubtotal,
  getCountedYearRange,
} from '../model/charity/charityTotals';
import {useRepositoryQuery} from './useRepositoryQuery';

export function useCharitySubtotals(hijriYear: number): CharitySubtotal[] {
  const {today, hijriOffset} = useLocalization();
  return useRepositoryQuery(
    'charity',
    useCallback(
      repository =>
        repository.readCharitySubtotals(
          getCountedYearRange(hijriYear, today, hijriOffset),
        ),
      [hijriYear, today, hijriOffset],
    ),
  );
}
