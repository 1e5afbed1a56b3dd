import {useIsFocused} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {usePalette} from '../../contexts/ThemeContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {undoLastChange} from '../../store/commitChanges';
import {
  elevationStyles,
  radiusScale,
  spacingScale,
} from '../../utils/designTokens';
import AppText from '../AppText';
import {layoutStyles} from '../layoutStyles';
import TouchTarget from '../TouchTarget';

/** Shows the undo offer on the screen or sheet that has the focus. */
const UndoSnackbar: React.FC = () => {
  const {t} = useLocalization();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const messageKey = useAppSelector(state => state.feedback.undoOffer?.message);
  const message = isFocused && messageKey ? String(t(messageKey)) : undefined;
  useAnnouncement(message);

  return (
    message && (
      <View
        style={[
          layoutStyles.row,
          styles.snackbar,
          {backgroundColor: palette.snackbar},
        ]}>
        <AppText color="onBrand" style={layoutStyles.fill}>
          {message}
        </AppText>
        <TouchTarget
          onPress={() => dispatch(undoLastChange())}
          style={styles.button}>
          <AppText variant="label" color="onBrandPositive">
            {t('common.undo')}
          </AppText>
        </TouchTarget>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  snackbar: {
    ...elevationStyles.raised,
    paddingStart: spacingScale.lg,
    paddingVertical: spacingScale.xxs,
    borderRadius: radiusScale.button,
  },
  button: {paddingHorizontal: spacingScale.lg},
});

export default UndoSnackbar;
