import type { ReactNode } from 'react';

import { Overlay } from './Overlay';
import { Spread } from './Spread';
import { WordButton } from './WordButton';
import { Words } from './Words';

interface Props {
  /** The title, which names the action: "Delete alert". */
  title: string;
  question: string;
  /** What will be lost. */
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before something that cannot be undone. */
export function Confirm({
  title,
  question,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const answers = (
    <Spread>
      <WordButton label={cancelLabel} tone="muted" onPress={onCancel} />
      <WordButton label={confirmLabel} onPress={onConfirm} />
    </Spread>
  );
  return (
    <Overlay title={title} onClose={onCancel} footer={answers}>
      <Words size="action">{question}</Words>
      {children}
    </Overlay>
  );
}
