import type { ReactNode } from 'react';

import { KeepChooser } from '@/components/plans/KeepChooser';
import { goBack } from '@/components/ui/goBack';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useHoldings } from '@/contexts/holdings';
import { stoppedWords } from '@/core/downgrade';

const TITLE = 'Keep active';

export default function Downgrade(): ReactNode {
  const holdings = useHoldings();
  if (stoppedWords(holdings))
    return <KeepChooser key={holdings.tier} title={TITLE} holdings={holdings} />;
  return (
    <Page title={TITLE}>
      <Notice
        icon="check"
        title="Everything is active"
        detail="Your plan covers all your locations and custom alerts."
        action={{ label: 'Done', onPress: goBack }}
      />
    </Page>
  );
}
