import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { FAILURE_WORDS, type FailureKind } from '@/core/failure';

import type { MapFailure } from './mapContract';

interface Props {
  failure: FailureKind | MapFailure;
  onRetry(): void;
}

const REASONS: Record<Props['failure'], string> = {
  ...FAILURE_WORDS,
  tilesDown: 'The radar pictures didn’t load.',
  mapDown: 'The map didn’t load.',
  noMapsKey: 'This version of Fairbell came without a map.',
};

export function RadarUnavailable({ failure, onRetry }: Props): ReactNode {
  return (
    <Notice
      icon={failure === 'offline' ? 'wifi-off' : 'cloud-off'}
      title="Radar unavailable"
      detail={REASONS[failure]}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
