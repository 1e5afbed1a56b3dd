import {useCallback, useState} from 'react';
import {useLocalization} from '../contexts/LocalizationContext';
import type {LocalDate} from '../utils/localDate';

/** Holds a selected date, which starts at today and returns to it when today changes. */
export function useSelectedDate(): [LocalDate, (date: LocalDate) => void] {
  const {today} = useLocalization();
  const [selection, setSelection] = useState({date: today, today});
  const selectDate = useCallback(
    (date: LocalDate) => setSelection({date, today}),
    [today],
  );
  return [selection.today === today ? selection.date : today, selectDate];
}
