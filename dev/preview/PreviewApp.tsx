import React, {useMemo, useState} from 'react';
import {View} from 'react-native';
import App from '../../App';
import {layoutStyles} from '../../src/components/layoutStyles';
import type {AppServices} from '../../src/services/AppServices';
import type {LayoutDirection} from '../../src/services/LayoutDirectionService';
import type {PreviewServices} from './createPreviewServices';

interface PreviewAppProps {
  services: PreviewServices;
}

/** react-native-web resolves start and end styles from the `dir` prop of an ancestor View. */
const PreviewApp: React.FC<PreviewAppProps> = ({services}) => {
  const [dir, setDir] = useState<LayoutDirection>('ltr');
  const appServices = useMemo(
    (): AppServices => ({
      ...services,
      layoutDirection: {
        setDirection: direction => {
          document.documentElement.dir = direction;
          setDir(direction);
        },
      },
    }),
    [services],
  );

  return (
    <View {...{dir}} style={layoutStyles.fill}>
      <App services={appServices} />
    </View>
  );
};

export default PreviewApp;
