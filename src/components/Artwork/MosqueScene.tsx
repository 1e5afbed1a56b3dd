import React from 'react';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {usePalette} from '../../contexts/ThemeContext';
import {CRESCENT_PATH, SPARKLE_PATH} from './shapePaths';

const VIEW_BOX = {width: 170, height: 160};

const SPARKLE_TRANSFORMS = [
  'translate(10 26) scale(3)',
  'translate(76 14) scale(2.5)',
  'translate(160 40) scale(3.5)',
  'translate(30 56) scale(2)',
  'translate(146 8) scale(2)',
];

const WING_PATHS = [
  'M8 110V44h-3v-5h4V22q0-7 5-13q5 6 5 13v17h4v5h-3v66z',
  'M112 110V56h-3v-5h4V37q0-6 4.5-12q4.5 6 4.5 12v14h4v5h-3v54z',
  'M22 82q-2-12 10-19q12 7 10 19zM90 82q-2-12 10-19q12 7 10 19z',
  'M18 81h96v29H18z',
];

const ARCHWAY_PATHS = [
  'M59 110V88.8q0-6.3 7-9.8q7 3.5 7 9.8V110z',
  'M47 101V90.9q0-3.15 3.5-4.9q3.5 1.75 3.5 4.9V101z',
  'M78 101V90.9q0-3.15 3.5-4.9q3.5 1.75 3.5 4.9V101z',
  'M27 102v-8.1q0-3.15 3.5-4.9q3.5 1.75 3.5 4.9v8.1z',
  'M98 102v-8.1q0-3.15 3.5-4.9q3.5 1.75 3.5 4.9v8.1z',
];

interface MosqueSceneProps {
  width: number;
}

/** The mosque under a crescent and stars, standing on the bottom edge. */
const MosqueScene: React.FC<MosqueSceneProps> = ({width}) => {
  const palette = usePalette();
  return (
    <Svg
      width={width}
      height={(width * VIEW_BOX.height) / VIEW_BOX.width}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
      {SPARKLE_TRANSFORMS.map(transform => (
        <Path
          key={transform}
          d={SPARKLE_PATH}
          transform={transform}
          fill={palette.onBrand}
          opacity={0.8}
        />
      ))}
      <Path
        d={CRESCENT_PATH}
        transform="translate(118 36)"
        fill={palette.onBrandAccent}
      />
      <G transform="translate(30 50)">
        {WING_PATHS.map(path => (
          <Path key={path} d={path} fill={palette.minaret} />
        ))}
        <G fill={palette.dome}>
          <Path d="M45 66C34 46 54 37 66 24c12 13 32 22 21 42z" />
          <Rect x={65.2} y={14} width={1.6} height={12} />
          <Circle cx={66} cy={18} r={2.2} />
          <Rect x={41} y={68} width={50} height={42} rx={1.5} />
        </G>
        <Path d={ARCHWAY_PATHS.join('')} fill={palette.archway} />
      </G>
    </Svg>
  );
};

export default React.memo(MosqueScene);
