import {I18nManager} from 'react-native';
import type {LayoutDirectionService} from '../LayoutDirectionService';

/** Stores the native direction, which takes effect at the next launch. */
export const deviceLayoutDirectionService: LayoutDirectionService = {
  setDirection(direction): void {
    const isRightToLeft = direction === 'rtl';
    // Without allowRTL(false), a right-to-left device language would mirror English.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  },
};
