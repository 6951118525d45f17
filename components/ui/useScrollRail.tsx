import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { useTheme } from './theme';

const SHORTEST_THUMB = 28;

type RailedProps = Pick<
  ScrollViewProps,
  'onScroll' | 'onContentSizeChange' | 'scrollEventThrottle' | 'showsVerticalScrollIndicator'
>;

/** The thin rail beside a page that scrolls. Render `rail` next to the view that takes `scrollProps`. */
export function useScrollRail(): { scrollProps: RailedProps; rail: ReactNode } {
  const { colors, gutter } = useTheme();
  const [offset] = useState(() => new Animated.Value(0));
  const [content, setContent] = useState(0);
  const [visible, setVisible] = useState(0);
  const hidden = visible > 0 ? content - visible : 0;
  const thumb = Math.max(SHORTEST_THUMB, visible * (visible / content));

  const rail = (
    <View
      style={[styles.rail, { right: gutter / 2 - 4 }]}
      onLayout={({ nativeEvent }) => setVisible(nativeEvent.layout.height)}
    >
      {hidden > 1 && (
        <>
          <View style={[styles.line, { backgroundColor: colors.ink }]} />
          <Animated.View
            style={{
              height: thumb,
              backgroundColor: colors.ink,
              transform: [
                {
                  translateY: offset.interpolate({
                    inputRange: [0, hidden],
                    outputRange: [0, visible - thumb],
                    extrapolate: 'clamp',
                  }),
                },
              ],
            }}
          />
        </>
      )}
    </View>
  );

  return {
    rail,
    scrollProps: {
      onScroll: ({ nativeEvent }) => offset.setValue(nativeEvent.contentOffset.y),
      onContentSizeChange: (_width, height) => setContent(height),
      scrollEventThrottle: 16,
      showsVerticalScrollIndicator: false,
    },
  };
}

const styles = StyleSheet.create({
  rail: { position: 'absolute', top: 0, bottom: 0, width: 5, pointerEvents: 'none', zIndex: 3 },
  line: { position: 'absolute', top: 0, bottom: 0, left: 2, width: 1 },
});
