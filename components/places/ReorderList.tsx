import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/components/ui/theme';
import { SPACE } from '@/components/ui/tokens';
import { dragLayout } from '@/core/reorder';

interface Props {
  rows: readonly { id: string; content: ReactNode }[];
  onMove(id: string, toIndex: number): void;
}

/** Rows with a handle to drag each by. Screen readers and keyboards need buttons in the rows. */
export function ReorderList({ rows, onMove }: Props): ReactNode {
  const { colors, largeText } = useTheme();
  const [measured, setMeasured] = useState<Record<string, number>>({});
  const [drag, setDrag] = useState<{ from: number; distance: number } | null>(null);
  const heights = rows.map(({ id }) => measured[id] ?? SPACE.touch);
  const shifts = drag ? dragLayout(heights, drag.from, drag.distance).shifts : [];

  const dragging = (id: string, from: number): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      // Sooner than the page starts to scroll.
      .minDistance(2)
      .onUpdate(({ translationY }) => setDrag({ from, distance: translationY }))
      .onEnd(({ translationY }, completed) => {
        const { to } = dragLayout(heights, from, translationY);
        if (completed && to !== from) onMove(id, to);
      })
      .onFinalize(() => setDrag(null));

  return (
    <View style={styles.list}>
      {rows.map(({ id, content }, index) => {
        const held = drag?.from === index;
        return (
          <View
            key={id}
            onLayout={({ nativeEvent: { layout } }) =>
              setMeasured((known) => ({ ...known, [id]: layout.height }))
            }
            style={[
              styles.row,
              { transform: [{ translateY: shifts[index] ?? 0 }] },
              held && { zIndex: 1, backgroundColor: colors.paper, borderColor: colors.hairline },
            ]}
          >
            {rows.length > 1 && (
              <GestureDetector gesture={dragging(id, index)}>
                <View
                  testID="drag-handle"
                  collapsable={false}
                  style={[styles.handle, largeText && styles.tucked]}
                >
                  <Icon name="drag-indicator" size={22} tone={held ? 'ink' : 'dim'} />
                </View>
              </GestureDetector>
            )}
            {(rows.length === 1 || largeText) && <View style={styles.noHandle} />}
            <View style={styles.content}>{content}</View>
          </View>
        );
      })}
    </View>
  );
}

/** The list reaches into the margins, so that its icons stand under the title bar's. */
const OVERHANG = 16;

const styles = StyleSheet.create({
  list: { marginHorizontal: -OVERHANG },
  row: {
    flexDirection: 'row',
    paddingBottom: 12,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  handle: {
    width: SPACE.touch,
    height: SPACE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  // Large text needs the row's width, and makes it tall enough to have a free corner.
  tucked: { position: 'absolute', top: SPACE.touch, right: 0, zIndex: 1 },
  noHandle: { width: OVERHANG },
  content: { flex: 1 },
});
