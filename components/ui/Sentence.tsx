import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** Several parts that a screen reader should say as one sentence. */
export function Sentence({ says, ...rest }: ViewProps & { says: string }): ReactNode {
  // In a browser only a role lets a label stand for its children.
  return (
    <View accessible aria-label={says} role={Platform.OS === 'web' ? 'img' : undefined} {...rest} />
  );
}
