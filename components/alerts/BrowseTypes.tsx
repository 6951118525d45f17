import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { WordButton } from '@/components/ui/WordButton';
import { ALERT_TYPES } from '@/core/alerts/types';

export function BrowseTypes(): ReactNode {
  return (
    <WordButton
      label={`Browse the ${ALERT_TYPES.length} alert types`}
      size="body"
      tone="muted"
      onPress={() => router.push('/alert-types')}
      style={styles.centered}
    />
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
