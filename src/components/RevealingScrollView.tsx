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
    const scrollToSpan = (top: number, bottom: number): void => {
      // The top takes precedence when the span is taller than the viewport.
      const distance = Math.min(
        top - spacingScale.sm,
        Math.max(bottom + spacingScale.sm - viewportHeight, 0),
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
      revealView: view =>
        viewport.current?.measureInWindow((_viewportX, viewportY) =>
          view.measureInWindow((_x, y, _width, height) =>
            scrollToSpan(y - viewportY, y - viewportY + height),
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
