import React from 'react';
import {StyleSheet, View} from 'react-native';
import {type Tone, tones} from '../../utils/designTokens';
import AppText from '../AppText';
import Card from '../Card';
import IconBadge from '../IconBadge';
import type {IconId} from '../iconGlyphs';

interface MenuTileProps {
  title: string;
  summary: string;
  icon: IconId;
  tone: Tone;
  onPress(): void;
  testID: string;
}

const MenuTile: React.FC<MenuTileProps> = ({
  title,
  summary,
  icon,
  tone,
  onPress,
  testID,
}) => (
  <Card
    color={tones[tone].container}
    onPress={onPress}
    style={styles.tile}
    testID={testID}>
    <IconBadge icon={icon} tone={tone} containerColor="surface" />
    <View>
      <AppText variant="subheading">{title}</AppText>
      <AppText variant="caption" color="textMuted">
        {summary}
      </AppText>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  tile: {flex: 1, minHeight: 148, justifyContent: 'space-between'},
});

export default MenuTile;
