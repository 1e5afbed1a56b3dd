import React, {useContext, useEffect, useRef} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {RevealContext} from '../contexts/RevealContext';

interface RevealedViewProps {
  isRevealed?: boolean;
  style?: StyleProp<ViewStyle>;
  children: React.ReactNode;
}

/** Scrolls into view when it becomes revealed, and again when the keyboard resizes the viewport. */
const RevealedView: React.FC<RevealedViewProps> = ({
  isRevealed = true,
  style,
  children,
}) => {
  const context = useContext(RevealContext);
  const view = useRef<View>(null);

  useEffect(() => {
    if (isRevealed && view.current && context && context.viewportHeight > 0) {
      context.revealView(view.current);
    }
  }, [isRevealed, context]);

  return (
    <View ref={view} collapsable={false} style={style}>
      {children}
    </View>
  );
};

export default RevealedView;
