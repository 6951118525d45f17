import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from './goBack';
import { IconButton, type IconAction } from './IconButton';
import { useTheme } from './theme';
import { SPACE } from './tokens';
import { Words } from './Words';

export const BACK: IconAction = { icon: 'arrow-back-ios-new', label: 'Back', onPress: goBack };

export interface ScreenProps {
  /** Words, or a control such as the place switcher. Without it there is no title bar. */
  title?: ReactNode;
  /** A tab has the tab bar below it, and no way back. */
  tab?: boolean;
  /** By default the way back. Null for none. */
  left?: IconAction | null;
  right?: IconAction;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: safe areas, one centred column, and a title with an icon each side. */
export function Screen({
  title,
  tab,
  left = tab ? null : BACK,
  right,
  footer,
  children,
}: ScreenProps): ReactNode {
  const { colors, gutter } = useTheme();
  const insets = useSafeAreaInsets();
  const safe = { paddingTop: insets.top, paddingBottom: tab ? 0 : insets.bottom };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!tab}
      style={[styles.fill, { backgroundColor: colors.paper }]}
    >
      <View role="main" style={[styles.column, safe]}>
        {title !== undefined && (
          <View style={[styles.bar, { paddingHorizontal: gutter - 16 }]}>
            <View style={styles.side}>{left && <IconButton {...left} />}</View>
            <View style={styles.title}>
              {typeof title === 'string' ? (
                <Words role="heading" center numberOfLines={2}>
                  {title}
                </Words>
              ) : (
                title
              )}
            </View>
            <View style={styles.side}>{right && <IconButton {...right} />}</View>
          </View>
        )}
        <View style={styles.fill}>{children}</View>
        {footer ? (
          <View style={[styles.footer, { paddingHorizontal: gutter }]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: SPACE.column, alignSelf: 'center' },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56 },
  side: { width: SPACE.touch },
  title: { flex: 1, alignItems: 'center' },
  footer: { paddingTop: 4, paddingBottom: 12 },
});
