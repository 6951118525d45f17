import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type KeyboardTypeOptions } from 'react-native';

import { LineField } from '@/components/ui/LineField';
import { Words } from '@/components/ui/Words';
import { usePreference } from '@/contexts/preferences';
import { thresholdNote } from '@/core/alerts/editorWords';
import { ALERT_KINDS, alertUnit, type AlertType } from '@/core/alerts/types';

import { Hint } from './Hint';

// An iPhone's number pads have no minus sign.
const SIGNED_KEYBOARD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
});

interface Props {
  type: AlertType;
  text: string;
  fault: string | undefined;
  onChange(text: string): void;
}

export function ThresholdField({ type, text, fault, onChange }: Props): ReactNode {
  const [units] = usePreference('units');
  const { bounds } = ALERT_KINDS[type];
  const unit = alertUnit(type, units).label;
  return (
    <View style={styles.field}>
      <LineField
        label="Threshold"
        accessibilityHint={unit}
        value={text}
        onChangeText={onChange}
        fault={fault}
        keyboardType={bounds[0] < 0 ? SIGNED_KEYBOARD : 'decimal-pad'}
        returnKeyType="done"
        autoComplete="off"
        selectTextOnFocus
        trailing={
          <Words size="action" tone="muted">
            {unit}
          </Words>
        }
      />
      {!fault && <Hint>{thresholdNote(type)}</Hint>}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });
