import {StackActions, useNavigation} from '@react-navigation/native';
import type {AppThunk} from '../store/storeTypes';
import {useAppDispatch} from './useAppStore';

/**
 * Returns a function that dispatches `write` and, if it succeeds, leaves the
 * screen by `close`, a pop by default. It ignores the second press of a double tap.
 */
export function useCommitAndClose(): (
  write: AppThunk<boolean>,
  close?: () => void,
) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const popScreen = (): void => navigation.dispatch(StackActions.pop());

  return (write, close = popScreen) => {
    if (navigation.isFocused() && dispatch(write)) {
      close();
    }
  };
}
