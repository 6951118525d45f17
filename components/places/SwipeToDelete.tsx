import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTheme } from '@/components/ui/theme';
import { Words } from '@/components/ui/Words';

interface Props {
  /** Should ask first: the row slides back either way. */
  onDelete(): void;
  /** A swipe with a mouse ends in a click, which the row must ignore while `swiping`. */
  children(swiping: boolean): ReactNode;
}

function deleteLabel(): ReactNode {
  return (
    <View style={styles.behind} aria-hidden>
      <Words size="row" tone="accent">
        Delete
      </Words>
    </View>
  );
}

export function SwipeToDelete({ onDelete, children }: Props): ReactNode {
  const { colors } = useTheme();
  const row = useRef<SwipeableMethods>(null);
  const [swiping, setSwiping] = useState(false);
  return (
    <Swipeable
      ref={row}
      renderRightActions={deleteLabel}
      childrenContainerStyle={{ backgroundColor: colors.paper }}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableWillOpen={() => {
        row.current?.close();
        onDelete();
      }}
    >
      {children(swiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({ behind: { justifyContent: 'center', paddingLeft: 24 } });
