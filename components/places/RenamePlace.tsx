import type { ReactNode } from 'react';

import { Overlay } from '@/components/ui/Overlay';
import { Words } from '@/components/ui/Words';
import { usePlaceActions, useSelectedPlace } from '@/contexts/places';
import type { Place } from '@/core/places';

import { useNameForm } from './useNameForm';

export function RenamePlace({ place, onClose }: { place: Place; onClose(): void }): ReactNode {
  const { save, select } = usePlaceActions();
  const selected = useSelectedPlace() ?? place;

  function rename(name: string): void {
    save({ ...place, name }, place.id);
    // Saving selects a place, which a new name is no reason to do.
    select(selected.id);
    onClose();
  }

  const form = useNameForm(place.name, rename, onClose);
  return (
    <Overlay title="Rename" onShow={form.focus} onClose={form.leave} footer={form.saveButton}>
      {form.field}
      <Words tone="muted">Notifications call the place by this name.</Words>
    </Overlay>
  );
}
