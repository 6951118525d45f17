import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touch } from '@/components/ui/Touch';
import { Words } from '@/components/ui/Words';
import { useReader } from '@/contexts/clock';
import type { NotificationEvent } from '@/core/events';
import { joined } from '@/core/text';
import { stamp } from '@/core/time/words';

interface Props {
  event: NotificationEvent;
  isNew: boolean;
  onPress(): void;
}

export function EventRow({ event, isNew, onPress }: Props): ReactNode {
  const { clock, now } = useReader();
  const { kind, title, body, sentAt } = event;
  const facts = [stamp(Date.parse(sentAt), now, clock), kind === 'official' && 'Official'];
  return (
    <Touch
      aria-label={`${joined([isNew && 'New', title, ...facts], ', ')}. ${body}`}
      onPress={onPress}
      style={styles.row}
    >
      <Words size="caption" tone="muted">
        {isNew && (
          <>
            <Words size="caption" tone="accent">
              New
            </Words>
            {' • '}
          </>
        )}
        {joined(facts)}
      </Words>
      <Words size="row">{title}</Words>
      <Words size="caption">{body}</Words>
    </Touch>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: 4, paddingBottom: 18 } });
