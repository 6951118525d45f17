import type { ReactNode } from 'react';

import { AboutText } from '@/components/settings/AboutText';
import { DeleteMyData } from '@/components/settings/DeleteMyData';
import { Page } from '@/components/ui/Page';

export default function About(): ReactNode {
  return (
    <Page title="About" footer={<DeleteMyData />}>
      <AboutText />
    </Page>
  );
}
