import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import { StemChart, type Stem } from '@/components/ui/StemChart';
import { useWatchedValues } from '@/contexts/watchedValues';
import { thresholdText, type AlertForm } from '@/core/alerts/form';
import { previewStatus, windowChart } from '@/core/alerts/preview';
import { noForecastWords } from '@/core/alerts/status';
import type { Place } from '@/core/places';
import { joined } from '@/core/text';
import { zoneName } from '@/core/time/words';

import { Hint } from './Hint';

const CAPTION = 'On the forecast';
const BLANK: Stem = { value: null, tone: 'dim' };

interface Props {
  form: AlertForm;
  /** Undefined while the text is not a threshold. */
  threshold: number | undefined;
  place: Place;
  announced: boolean;
}

/** Holds the alert against the real forecast as it is edited. */
export function Preview({ form, threshold, place, announced }: Props): ReactNode {
  const { series, failure, stale, reader } = useWatchedValues(form.type, place);
  if (!series || threshold === undefined) {
    const stems = new Array<Stem>(form.windowHours).fill(BLANK);
    return (
      <Section caption={CAPTION}>
        <StemChart says="Empty chart" stems={stems} range={[0, 1]} guides={[]} />
        <Hint>{series ? 'Enter a threshold to see a preview.' : noForecastWords(failure)}</Hint>
      </Section>
    );
  }

  const { units, clock, now } = reader;
  const terms = { ...form, threshold };
  const { hours, range } = windowChart(terms, series, reader);
  const { words, notable } = previewStatus(terms, series, announced, reader);
  const matching = hours.filter(({ matches }) => matches).length;
  const stems = hours.map(({ value, matches, label }): Stem => ({
    ...(value === null ? BLANK : { value, tone: matches ? 'accent' : 'ink' }),
    label,
  }));
  return (
    <Section caption={CAPTION} aside={joined([stale && 'Stale', zoneName(now, clock)])}>
      <StemChart
        says={`Chart of the next ${form.windowHours} hours, with ${matching} past the threshold.`}
        stems={stems}
        range={range}
        guides={[{ value: threshold, dashed: true, label: thresholdText(terms, units) }]}
      />
      <Hint warns={notable} aria-live="polite">
        {words}
      </Hint>
    </Section>
  );
}
