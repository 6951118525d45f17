import { useState, type ReactNode } from 'react';

import { Confirm } from '@/components/ui/Confirm';
import { WordButton } from '@/components/ui/WordButton';
import { Words } from '@/components/ui/Words';
import { usePreference } from '@/contexts/preferences';
import type { CustomAlert } from '@/core/alerts/schema';
import { alertTitle } from '@/core/alerts/words';

export function DeleteAlert({
  alert,
  onDelete,
}: {
  alert: CustomAlert;
  onDelete(): void;
}): ReactNode {
  const [units] = usePreference('units');
  const [asking, setAsking] = useState(false);
  return (
    <>
      <WordButton label="Delete" tone="muted" onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title="Delete alert"
          question={`Delete “${alertTitle(alert, units)}”?`}
          confirmLabel="Delete"
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            onDelete();
          }}
        >
          <Words tone="muted">
            What it has sent stays in History. To pause it instead, switch it off in the list.
          </Words>
        </Confirm>
      )}
    </>
  );
}
