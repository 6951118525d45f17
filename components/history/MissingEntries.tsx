import type { ReactNode } from 'react';

import { Spread } from '@/components/ui/Spread';
import { WordButton } from '@/components/ui/WordButton';
import { Words } from '@/components/ui/Words';
import { useHistoryCheck } from '@/contexts/history';
import { useIsOnline } from '@/contexts/sync';

/** Says when History may be behind, so that a quiet list is not taken for quiet weather. */
export function MissingEntries(): ReactNode {
  const online = useIsOnline();
  const { failed, retry } = useHistoryCheck();
  if (online && !failed) return null;
  return (
    <Spread>
      <Words size="caption" tone="muted" role="alert">
        {online ? 'Couldn’t check for new entries.' : 'You’re offline. New entries may be missing.'}
      </Words>
      {online && <WordButton label="Try again" size="body" onPress={retry} />}
    </Spread>
  );
}
