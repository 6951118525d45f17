import type { ReactNode } from 'react';

import { Confirm } from '@/components/ui/Confirm';
import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import { useCustomAlerts } from '@/contexts/alerts';
import { usePlaceActions } from '@/contexts/places';
import { usePreference } from '@/contexts/preferences';
import { alertTitle } from '@/core/alerts/words';
import type { Place } from '@/core/places';
import { counted } from '@/core/text';

export function DeletePlace({ place, onClose }: { place: Place; onClose(): void }): ReactNode {
  const { remove } = usePlaceActions();
  const [units] = usePreference('units');
  const alerts = useCustomAlerts().filter(({ locationId }) => locationId === place.id);
  return (
    <Confirm
      title="Delete"
      question={`Delete “${place.name}”?`}
      confirmLabel="Delete"
      onCancel={onClose}
      onConfirm={() => {
        remove(place.id);
        onClose();
      }}
    >
      <Words tone="muted">You’ll no longer get its official warnings.</Words>
      {alerts.length > 0 && (
        <Section caption={`${counted(alerts.length, 'custom alert')} will be deleted with it`}>
          {alerts.map((alert) => (
            <Words key={alert.id} size="row">
              {alertTitle(alert, units)}
            </Words>
          ))}
        </Section>
      )}
    </Confirm>
  );
}
