import {createContext} from 'react';
import type {View} from 'react-native';

export interface RevealContextValue {
  /** Changes when the keyboard opens or closes. */
  viewportHeight: number;
  revealView(view: View): void;
}

/** Null outside a RevealingScrollView. */
export const RevealContext = createContext<RevealContextValue | null>(null);
