import { useState, type ReactNode } from 'react';

import { Confirm } from '@/components/ui/Confirm';
import { goBack } from '@/components/ui/goBack';
import { useToast } from '@/components/ui/Toasts';
import { WordButton } from '@/components/ui/WordButton';
import { Words } from '@/components/ui/Words';
import { useErasure } from '@/contexts/erasure';

const DELETED = { title: 'Your data is deleted' };
const UNREACHABLE = {
  title: 'Nothing was deleted',
  body: 'The server couldn’t be reached. Check your connection and try again.',
};

export function DeleteMyData(): ReactNode {
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const { erasing, erase } = useErasure();

  function confirm(): void {
    setAsking(false);
    erase((erased) => {
      toast(erased ? DELETED : UNREACHABLE);
      // With no place left, the tabs lead on to Onboarding.
      if (erased) goBack();
    });
  }

  return (
    <>
      <WordButton
        label={erasing ? 'Deleting…' : 'Delete my data'}
        disabled={erasing}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          title="Delete my data"
          question="Delete everything and start over?"
          confirmLabel="Delete"
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        >
          <Words>
            Your locations, custom alerts, History and settings are erased from this phone and from
            the server, and all notifications stop. This can’t be undone.
          </Words>
          <Words tone="muted">
            It does not cancel a subscription. Cancel that in your app store, or bring it back here
            with Restore purchases.
          </Words>
        </Confirm>
      )}
    </>
  );
}
