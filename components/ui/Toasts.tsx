import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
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
  /** Only another urgent one takes its place. */
  urgent?: boolean;
}

interface ToastControls {
  show(toast: Toast): void;
  withdraw(toast: Toast): void;
}

const ToastContext = createContext<ToastControls>({ show() {}, withdraw() {} });

export function useToast(): ToastControls['show'] {
  return use(ToastContext).show;
}

/** Takes back a toast that stays, once it has nothing left to tell. */
export function useWithdrawToast(): ToastControls['withdraw'] {
  return use(ToastContext).withdraw;
}

function ToastBand({ toast, onDone }: { toast: Toast; onDone(): void }): ReactNode {
  const { colors, gutter, largeText } = useTheme();
  const insets = useSafeAreaInsets();
  useEffect(() => AccessibilityInfo.announceForAccessibility(toast.title), [toast]);

  function open(): void {
    onDone();
    toast.onOpen?.();
  }

  // Large text would fill a small phone, and the rest is one tap away.
  const lines = largeText && toast.onOpen ? 2 : undefined;
  const frame = {
    backgroundColor: colors.paper,
    borderColor: colors.accent,
    paddingTop: insets.top + 10,
    paddingLeft: gutter,
    paddingRight: gutter - 16,
  };
  return (
    <View role="alert" style={[styles.toast, frame, !toast.onOpen && styles.passing]}>
      <Touch onPress={open} style={styles.words}>
        <Words tone="accent" numberOfLines={lines}>
          {toast.title}
        </Words>
        {toast.body ? (
          <Words size="caption" numberOfLines={lines}>
            {toast.body}
          </Words>
        ) : null}
      </Touch>
      <IconButton icon="close" label="Dismiss" onPress={onDone} />
    </View>
  );
}

/** Shows messages at the top. One that stays makes room, so that it hides no control. */
export function Toasts({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const [passing, setPassing] = useState<Toast | null>(null);
  const [[staying], setStaying] = useState<Toast[]>([]);

  const controls = useMemo<ToastControls>(
    () => ({
      show(toast) {
        if (!toast.onOpen) return setPassing(toast);
        setStaying((shown) => {
          const others = shown.filter(({ urgent }) => urgent !== toast.urgent);
          return toast.urgent ? [toast, ...others] : [...others, toast];
        });
      },
      withdraw: (toast) => setStaying((shown) => shown.filter((each) => each !== toast)),
    }),
    [],
  );

  useEffect(() => {
    if (!passing) return;
    const timer = setTimeout(() => setPassing(null), PASSING_TIME);
    return () => clearTimeout(timer);
  }, [passing]);

  return (
    <ToastContext value={controls}>
      {staying && <ToastBand toast={staying} onDone={() => controls.withdraw(staying)} />}
      {passing && <ToastBand toast={passing} onDone={() => setPassing(null)} />}
      <SafeAreaInsetsContext value={staying ? { ...insets, top: 0 } : insets}>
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
