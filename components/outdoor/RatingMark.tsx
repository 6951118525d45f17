import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme, type Tone } from '@/components/ui/theme';
import type { Rating } from '@/core/outdoor/score';

interface Props {
  rating: Rating | null;
  size: number;
  tone?: Tone;
}

/** A full, half or empty circle; with no rating, a dash. */
export function RatingMark({ rating, size, tone = 'ink' }: Props): ReactNode {
  const { colors } = useTheme();
  const color = colors[tone];
  const line = Math.max(1.6, size / 14);
  const middle = size / 2;
  const radius = middle - line / 2;
  return (
    <Svg width={size} height={size} aria-hidden>
      {rating ? (
        <Circle
          cx={middle}
          cy={middle}
          r={radius}
          stroke={color}
          strokeWidth={line}
          fill={rating === 'Good' ? color : 'none'}
        />
      ) : (
        <Path d={`M${size / 5} ${middle}h${size * 0.6}`} stroke={colors.dim} strokeWidth={line} />
      )}
      {rating === 'Fair' && (
        <Path
          d={`M${line / 2} ${middle}a${radius} ${radius} 0 0 0 ${2 * radius} 0Z`}
          fill={color}
        />
      )}
    </Svg>
  );
}
