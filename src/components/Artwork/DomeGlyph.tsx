import React from 'react';
import Svg, {Path, type SvgProps} from 'react-native-svg';

const DOME_PATH =
  'M12 2v2.5M5 12c0-4 4.5-5 7-7.5C14.5 7 19 8 19 12M3.5 12h17M5 12v9h14v-9M10 21v-3a2 2 0 0 1 4 0v3';

interface DomeGlyphProps extends SvgProps {
  size: number;
}

/** A mosque dome, drawn to match the Lucide icons. */
const DomeGlyph: React.FC<DomeGlyphProps> = ({
  size,
  color,
  strokeWidth,
  ...svgProps
}) => (
  <Svg width={size} height={size} viewBox="0 0 24 24" {...svgProps}>
    <Path
      d={DOME_PATH}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

export default DomeGlyph;
