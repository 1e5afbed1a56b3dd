import React, {useMemo, useRef, useState} from 'react';
import {ScrollView, type StyleProp, View, type ViewStyle} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {
  RevealContext,
  type RevealContextValue,
} from '../contexts/RevealContext';
import {spacingScale} from '../utils/designTokens';

interface RevealingScrollViewProps {
  style: StyleProp<ViewStyle>;
  contentContainerStyle: StyleProp<ViewStyle>;
  children: React.ReactNode;
}

/** A ScrollView that scrolls just far enough to show each RevealedView inside it. */
const RevealingScrollView: React.FC<RevealingScrollViewProps> = ({
  style,
  contentContainerStyle,
  children,
}) => {
  const viewport = useRef<View>(null);
  const scrollView = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  const context = useMemo((): RevealContextValue => {
    const scrollByEdgeOffsets = (
      topOffset: number,
      bottomOffset: number,
    ): void => {
      // The top takes precedence when the view is taller than the viewport.
      const distance = Math.min(
        topOffset - spacingScale.sm,
        Math.max(bottomOffset + spacingScale.sm, 0),
      );
      if (distance !== 0) {
        scrollView.current?.scrollTo({
          y: Math.max(scrollOffset.current + distance, 0),
          animated: !isMotionReduced,
        });
      }
    };
    return {
      viewportHeight,
      // The viewport is measured anew, because a sheet grows before onLayout reports it.
      revealView: view =>
        viewport.current?.measureInWindow(
          (_frameX, frameY, _frameWidth, frameHeight) =>
            view.measureInWindow((_x, y, _width, height) =>
              scrollByEdgeOffsets(
                y - frameY,
                y + height - (frameY + frameHeight),
              ),
            ),
        ),
    };
  }, [viewportHeight, isMotionReduced]);

  return (
    <View
      ref={viewport}
      style={style}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        // iOS would clamp the offset to the size from before the keyboard's animation.
        scrollToOverflowEnabled
        scrollEventThrottle={16}
        onScroll={event => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        }}
        contentContainerStyle={contentContainerStyle}>
        <RevealContext value={context}>{children}</RevealContext>
      </ScrollView>
    </View>
  );
};

export default RevealingScrollView;
