import React from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import {MIN_TOUCH_SIZE} from '../utils/designTokens';
import AppTextInput from './AppTextInput';
import Icon from './Icon';
import {getInputFrameStyle} from './inputFrame';
import {layoutStyles} from './layoutStyles';

interface SearchInputProps {
  label: string;
  query: string;
  onChange(query: string): void;
  autoFocus?: boolean;
}

const SearchInput: React.FC<SearchInputProps> = ({
  label,
  query,
  onChange,
  autoFocus,
}) => {
  const palette = usePalette();
  return (
    <View style={[layoutStyles.row, getInputFrameStyle(palette, false, false)]}>
      <Icon id="search" color="textMuted" size={18} />
      <AppTextInput
        aria-label={label}
        placeholder={label}
        variant="body"
        value={query}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  input: {flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE},
});

export default SearchInput;
