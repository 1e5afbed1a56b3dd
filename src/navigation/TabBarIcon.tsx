import React from 'react';
import {StyleSheet, View} from 'react-native';
import Icon from '../components/Icon';
import type {IconId} from '../components/iconGlyphs';
import {layoutStyles} from '../components/layoutStyles';
import {usePalette} from '../contexts/ThemeContext';

interface TabBarIconProps {
  id: IconId;
  isSelected: boolean;
}

const TabBarIcon: React.FC<TabBarIconProps> = ({id, isSelected}) => {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.indicator,
        layoutStyles.centered,
        {
          backgroundColor: isSelected
            ? palette.primaryContainer
            : palette.surface,
        },
      ]}>
      <Icon id={id} color={isSelected ? 'primary' : 'textMuted'} />
    </View>
  );
};

const styles = StyleSheet.create({
  indicator: {width: 54, height: 30, borderRadius: 15, alignSelf: 'center'},
});

export default TabBarIcon;
