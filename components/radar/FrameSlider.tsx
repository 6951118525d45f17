import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { useTheme } from '@/components/ui/theme';
import { SPACE } from '@/components/ui/tokens';
import { clamped } from '@/core/numbers';

interface Props {
  count: number;
  index: number;
  /** The frame's time, for a screen reader. */
  says: string;
  onChange(index: number): void;
}

const THUMB = 16;
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** A line with a dot, moved by a finger, the arrow keys or a screen reader. */
export function FrameSlider({ count, index, says, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const pageLeft = useRef(0);
  const last = Math.max(count - 1, 0);
  const disabled = count === 0;
  const moveTo = (to: number): void => onChange(clamped(to, 0, last));

  function follow({ nativeEvent }: GestureResponderEvent): void {
    const along = (nativeEvent.pageX - pageLeft.current - THUMB / 2) / (width - THUMB);
    moveTo(Math.round(along * last));
  }

  function grab(event: GestureResponderEvent): boolean {
    pageLeft.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    follow(event);
    // Keeps Android's scroll view from taking the drag.
    return true;
  }

  function onKeyDown(event: KeyboardEvent): void {
    const to = {
      ArrowLeft: index - 1,
      ArrowDown: index - 1,
      ArrowRight: index + 1,
      ArrowUp: index + 1,
      Home: 0,
      End: last,
    }[event.key];
    if (to === undefined) return;
    event.preventDefault();
    moveTo(to);
  }
  const keys: object = Platform.OS === 'web' ? { onKeyDown } : {};

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Radar time"
      aria-disabled={disabled}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={Math.max(index, 0)}
      aria-valuetext={says}
      tabIndex={0}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent }) =>
        moveTo(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => !disabled}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={follow}
      style={styles.slider}
      {...keys}
    >
      <View style={styles.track}>
        {!disabled && (
          <>
            <View style={[styles.line, { flexGrow: index, backgroundColor: colors.ink }]} />
            <View style={[styles.thumb, { backgroundColor: colors.ink }]} />
          </>
        )}
        <View
          style={[styles.line, { flexGrow: last ? last - index : 1, backgroundColor: colors.dim }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: SPACE.touch, cursor: 'pointer' },
  track: { flex: 1, flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  line: { height: 2 },
  thumb: { width: THUMB, height: THUMB, borderRadius: THUMB / 2 },
});
