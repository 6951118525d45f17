import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { RADAR_FAILURE_WORDS, type RadarFailure } from '@/core/radar/failures';

interface Props {
  failure: RadarFailure;
  onRetry(): void;
}

export function RadarUnavailable({ failure, onRetry }: Props): ReactNode {
  return (
    <Notice
      icon={failure === 'offline' ? 'wifi-off' : 'cloud-off'}
      title="Radar unavailable"
      detail={RADAR_FAILURE_WORDS[failure]}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
