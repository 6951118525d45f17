import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Page } from '@/components/ui/Page';
import { useTheme } from '@/components/ui/theme';
import { Words } from '@/components/ui/Words';

const MARKS = {
  dark: require('@/assets/splash-dark.png'),
  light: require('@/assets/splash-light.png'),
};

interface Props {
  title: string;
  lead: string;
  /** Why the permission is asked for. */
  reason: string;
  /** The answers. */
  children: ReactNode;
}

export function StepPage({ title, lead, reason, children }: Props): ReactNode {
  const { scheme, largeText } = useTheme();
  // Large text scrolls, and the answers follow it, so that the reason is read before them.
  const answers = <View style={styles.answers}>{children}</View>;
  return (
    <Page footer={!largeText && answers}>
      <View style={styles.story}>
        <Image source={MARKS[scheme]} style={styles.mark} aria-hidden />
        <Words size="display" role="heading" aria-live="polite">
          {title}
        </Words>
        <Words size="row">{lead}</Words>
        <Words tone="muted">{reason}</Words>
      </View>
      {largeText && answers}
    </Page>
  );
}

const styles = StyleSheet.create({
  story: { flexGrow: 1, justifyContent: 'center', gap: 18, paddingTop: 28 },
  // The picture has a clear border, which would set it in from the words.
  mark: { width: 140, height: 140, margin: -25 },
  answers: { gap: 4, paddingBottom: 12 },
});
