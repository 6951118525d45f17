import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AlertEditor } from '@/components/alerts/AlertEditor';
import { useSubject, type EditorParams } from '@/components/alerts/useSubject';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';

function LinkedAlert(params: EditorParams): ReactNode {
  const subject = useSubject(params);
  if (subject) return <AlertEditor {...subject} />;
  if (params.id === undefined) return <Redirect href="/onboarding" />;
  return (
    <Page title="Edit alert">
      <Notice
        icon="notifications-off"
        title="This alert no longer exists"
        detail="It was deleted, or its location was."
        action={{ label: 'See your alerts', onPress: () => router.dismissTo('/alerts') }}
      />
    </Page>
  );
}

export default function EditAlert(): ReactNode {
  const { id, type } = useLocalSearchParams<EditorParams>();
  return <LinkedAlert key={id ?? type} id={id} type={type} />;
}
