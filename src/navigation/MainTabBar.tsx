import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import React from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import GridText from '../components/GridText';
import TouchTarget from '../components/TouchTarget';
import {useLocalization} from '../contexts/LocalizationContext';
import {usePalette} from '../contexts/ThemeContext';
import type {TabRouteParams} from '../types/routes';
import {MAX_CONTENT_WIDTH, spacingScale} from '../utils/designTokens';
import TabBarIcon from './TabBarIcon';

/** iOS has no trait for the tab role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type TabId = Lowercase<keyof TabRouteParams>;

const MainTabBar: React.FC<BottomTabBarProps> = ({
  state,
  navigation,
  insets,
}) => {
  const {t} = useLocalization();
  const palette = usePalette();

  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: palette.surface,
          borderColor: palette.divider,
        },
      ]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({key, name}, index) => {
          const id = name.toLowerCase() as TabId;
          const isSelected = index === state.index;
          const selectTab = (): void => {
            // The event lets a selected tab's stack return to its first screen.
            navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            if (!isSelected) {
              navigation.navigate(name);
            }
          };
          return (
            <TouchTarget
              key={key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}
              testID={`tab-${id}`}>
              <TabBarIcon id={id} isSelected={isSelected} />
              <GridText
                variant={isSelected ? 'footnoteStrong' : 'footnote'}
                color={isSelected ? 'primary' : 'textMuted'}>
                {t(`tabs.${id}`)}
              </GridText>
            </TouchTarget>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1},
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  tab: {
    flex: 1,
    gap: spacingScale.xxs,
    paddingTop: spacingScale.sm,
    paddingBottom: 6,
  },
});

export default MainTabBar;
