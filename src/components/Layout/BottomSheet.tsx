import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacingScale} from '../../utils/designTokens';
import DiscardGuard from '../DiscardGuard';
import {layoutStyles} from '../layoutStyles';
import RevealingScrollView from '../RevealingScrollView';
import SheetFrame, {type SheetFrameProps} from './SheetFrame';
import UndoSnackbar from './UndoSnackbar';
import WriteErrorNotice from './WriteErrorNotice';

interface BottomSheetProps extends Pick<
  SheetFrameProps,
  'title' | 'subtitle' | 'titleAccessory' | 'children'
> {
  /** Buttons that stay visible under the scrolling content. */
  actions?: React.ReactNode;
  /** Asks before closing. */
  isDirty?: boolean;
  /** Shows undo offers, for a sheet that stays open after it writes. */
  hasUndo?: boolean;
}

/** The frame of every sheet route. */
const BottomSheet: React.FC<BottomSheetProps> = ({
  actions,
  isDirty = false,
  hasUndo = false,
  children,
  ...frameProps
}) => {
  const navigation = useNavigation();

  const handleSheetClose = (): void => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <SheetFrame {...frameProps} onClose={handleSheetClose}>
      <RevealingScrollView
        style={layoutStyles.shrink}
        contentContainerStyle={styles.body}>
        {children}
      </RevealingScrollView>
      <View style={styles.footer}>
        <WriteErrorNotice />

        {actions}
      </View>
      {/* Over the content, which would otherwise move under the user's finger. */}
      {hasUndo && (
        <View style={styles.snackbar}>
          <UndoSnackbar />
        </View>
      )}
      <DiscardGuard hasUnsavedChanges={() => isDirty} />
    </SheetFrame>
  );
};

const styles = StyleSheet.create({
  body: {
    gap: spacingScale.lg,
    paddingHorizontal: 20,
    paddingTop: spacingScale.lg,
    paddingBottom: spacingScale.sm,
  },
  snackbar: {position: 'absolute', start: 20, end: 20, bottom: spacingScale.sm},
  footer: {
    gap: spacingScale.sm,
    paddingHorizontal: 20,
    paddingTop: spacingScale.sm,
    paddingBottom: spacingScale.lg,
  },
});

export default BottomSheet;
