import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SECOND } from '@/core/time/durations';

import { IconButton } from './IconButton';
import { useTheme } from './theme';
import { SPACE } from './tokens';
import { Touch } from './Touch';
import { Words } from './Words';

const PASSING_TIME = 6 * SECOND;

export interface Toast {
  title: string;
  body?: string;
  /** A toast with something to open stays until it is opened or dismissed. */
  onOpen?(): void;
}

const ToastContext = createContext<(toast: Toast) => void>(() => {});

export function useToast(): (toast: Toast) => void {
  return use(ToastContext);
}

/** Shows the latest message at the top. One that stays makes room, so that it hides no control. */
export function Toasts({ children }: { children: ReactNode }): ReactNode {
  const { colors, gutter } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.title);
    if (toast.onOpen) return;
    const timer = setTimeout(() => setToast(null), PASSING_TIME);
    return () => clearTimeout(timer);
  }, [toast]);

  function open(): void {
    setToast(null);
    toast?.onOpen?.();
  }

  const stays = toast?.onOpen !== undefined;
  const frame = {
    backgroundColor: colors.paper,
    borderColor: colors.accent,
    paddingTop: insets.top + 10,
    paddingLeft: gutter,
    paddingRight: gutter - 16,
  };
  return (
    <ToastContext value={setToast}>
      {toast && (
        <View role="alert" style={[styles.toast, frame, !stays && styles.passing]}>
          <Touch onPress={open} style={styles.words}>
            <Words tone="accent">{toast.title}</Words>
            {toast.body ? <Words size="caption">{toast.body}</Words> : null}
          </Touch>
          <IconButton icon="close" label="Dismiss" onPress={() => setToast(null)} />
        </View>
      )}
      <SafeAreaInsetsContext value={stays ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: SPACE.column,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingBottom: 10,
    borderBottomWidth: 2,
  },
  passing: { position: 'absolute', top: 0, zIndex: 1 },
  words: { flex: 1 },
});
