import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { Confirm } from '@/components/ui/Confirm';
import { Words } from '@/components/ui/Words';

/** Asks before the screen closes on unsaved changes: by its own button, Android's or a swipe. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <Confirm
      title="Unsaved changes"
      question="Discard your changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onCancel={() => setLeaving(null)}
      onConfirm={() => {
        setLeaving(null);
        navigation.dispatch(leaving);
      }}
    >
      <Words tone="muted">They haven’t been saved.</Words>
    </Confirm>
  );
}
