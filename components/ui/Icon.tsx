import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';

import { useTheme, type Tone } from './theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const ICON_FONT = MaterialIcons.font;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** A control's icon. It is decoration: the control carries the name. */
export function Icon({ name, size = 26, tone = 'ink' }: Props): ReactNode {
  const { colors } = useTheme();
  return <MaterialIcons name={name} size={size} color={colors[tone]} aria-hidden />;
}
