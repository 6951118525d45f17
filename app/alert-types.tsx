import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Page } from '@/components/ui/Page';
import { Touch } from '@/components/ui/Touch';
import { Words } from '@/components/ui/Words';
import { ALERT_KINDS, ALERT_TYPES } from '@/core/alerts/types';

export default function AlertTypes(): ReactNode {
  return (
    <Page title="Alert types">
      <Words tone="muted">Pick one to try it on your own forecast.</Words>
      {ALERT_TYPES.map((type) => (
        <Touch
          key={type}
          onPress={() => router.push({ pathname: '/alert-editor', params: { type } })}
        >
          <Words size="row">{ALERT_KINDS[type].when}</Words>
          <Words size="caption" tone="muted">
            {ALERT_KINDS[type].use}
          </Words>
        </Touch>
      ))}
    </Page>
  );
}
