import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {spacingScale} from '../../utils/designTokens';
import AppText from '../AppText';
import IconButton from '../IconButton';
import {layoutStyles} from '../layoutStyles';

export interface ScreenHeaderProps {
  title: string;
  hasBackButton?: boolean;
  headerAccessory?: React.ReactNode;
}

const ScreenHeader: React.FC<ScreenHeaderProps> = ({
  title,
  hasBackButton = false,
  headerAccessory,
}) => {
  const {t} = useLocalization();
  const navigation = useNavigation();

  return (
    <View style={[layoutStyles.content, styles.header]}>
      {hasBackButton && (
        <View style={styles.backButton}>
          <IconButton
            icon="previous"
            color="text"
            accessibilityLabel={t('common.back')}
            onPress={navigation.goBack}
          />
        </View>
      )}
      <AppText
        role="heading"
        variant={hasBackButton ? 'heading' : 'title'}
        maxFontSizeMultiplier={1.4}
        style={layoutStyles.fill}>
        {title}
      </AppText>
      {headerAccessory}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
    minHeight: 60,
    paddingVertical: spacingScale.xs,
  },
  backButton: {marginStart: -spacingScale.md},
});

export default ScreenHeader;
