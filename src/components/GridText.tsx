import React from 'react';
import AppText, {type AppTextProps} from './AppText';

const MAX_GRID_FONT_SCALE = 1.2;

/** One centred line in a column or shape whose width cannot grow with the text. */
const GridText: React.FC<AppTextProps> = props => (
  <AppText
    isCentered
    numberOfLines={1}

    maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
    {...props}
  />
);

export default GridText;
