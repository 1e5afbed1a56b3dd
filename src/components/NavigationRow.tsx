import React from 'react';
import {ActivityIndicator} from 'react-native';
import {useLocalization} from '../contexts/LocalizationContext';
import {usePalette} from '../contexts/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import PreferenceRow, {type PreferenceRowProps} from './PreferenceRow';
import TouchTarget from './TouchTarget';

interface NavigationRowProps extends Omit<PreferenceRowProps, 'children'> {
  onPress(): void;
  value?: string;
  isBusy?: boolean;
  testID?: string;
}

const NavigationRow: React.FC<NavigationRowProps> = ({
  onPress,
  value,
  isBusy = false,
  testID,
  ...rowProps
}) => {
  const palette = usePalette();
  const {formatList} = useLocalization();
  return (
    <TouchTarget
      aria-label={formatList(
        [rowProps.title, rowProps.subtitle, value].filter(
          text => text !== undefined,
        ),
      )}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      testID={testID}>
      <PreferenceRow {...rowProps}>
        {value !== undefined && (
          <AppText color="textMuted" maxFontSizeMultiplier={1.3}>
            {value}
          </AppText>
        )}
        {isBusy ? (
          <ActivityIndicator color={palette.primary} />
        ) : (
          <Icon id="next" color="textMuted" size={18} />
        )}
      </PreferenceRow>
    </TouchTarget>
  );
};

export default NavigationRow;
