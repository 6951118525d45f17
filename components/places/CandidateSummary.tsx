import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import { useReader } from '@/contexts/clock';
import type { Candidate } from '@/contexts/placeCheck';
import { useForecast } from '@/contexts/weather';
import { glanceAt } from '@/core/placeGlance';
import { joined } from '@/core/text';
import { degrees } from '@/core/units';

/** Where a place is and its weather now. Fetching that here lets Home open with its forecast. */
export function CandidateSummary({ candidate }: { candidate: Candidate }): ReactNode {
  const { units, now } = useReader();
  const { forecast, failure } = useForecast(candidate.draft);
  const { hour, words } = glanceAt(forecast, failure, now);
  return (
    <Section caption="Place">
      <Words size="row">{candidate.whereabouts}</Words>
      <Words tone="muted">{joined([hour && `${degrees(hour.tempF, units)} now`, words])}</Words>
    </Section>
  );
}
