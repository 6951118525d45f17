import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OfficialAlertText } from '@/components/hazards/OfficialAlertText';
import { goBack } from '@/components/ui/goBack';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useOfficialAlert } from '@/contexts/officialAlert';

export default function AlertDetail(): ReactNode {
  const { id, place } = useLocalSearchParams<{ id: string; place: string }>();
  const opened = useOfficialAlert(id, place);
  return (
    <Page title="Official alert">
      {opened ? (
        <OfficialAlertText {...opened} />
      ) : (
        <Notice
          icon="history"
          title="This alert is no longer listed"
          detail="It has ended, or an update has replaced it."
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </Page>
  );
}
