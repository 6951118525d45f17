import type { ReactNode } from 'react';

import { CardOrder } from '@/components/settings/CardOrder';
import { DETAIL_CHOICES } from '@/components/settings/choices';
import { Choices } from '@/components/ui/Choices';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { usePreference } from '@/contexts/preferences';

export default function HomeOptions(): ReactNode {
  const [detail, setDetail] = usePreference('detail');
  return (
    <Page title="Options">
      <CardOrder />
      <Section caption="Detail">
        <Choices caption="Detail" choices={DETAIL_CHOICES} value={detail} onChange={setDetail} />
      </Section>
    </Page>
  );
}
