import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { SPACE } from '@/components/ui/tokens';
import { Words } from '@/components/ui/Words';
import { useReader } from '@/contexts/clock';
import type { OpenedAlert } from '@/contexts/officialAlert';
import { hasEnded } from '@/core/hazards/lifeCycle';
import { paragraphsOf } from '@/core/hazards/words';
import { capitalized, joined } from '@/core/text';
import { dayName, shortTime, zoneName } from '@/core/time/words';

function Moment({
  caption,
  iso,
  zone,
}: {
  caption: string;
  iso: string | null;
  zone: string | null;
}): ReactNode {
  const { clock, now } = useReader(zone);
  const time = iso === null ? null : Date.parse(iso);
  return (
    <View style={styles.moment} accessible>
      <Words size="caption">{caption}</Words>
      <Words size="action">{time === null ? 'Not stated' : shortTime(time, clock)}</Words>
      {time !== null && (
        <Words size="caption" tone="muted">
          {joined([capitalized(dayName(time, now, clock.zone)), zoneName(time, clock)])}
        </Words>
      )}
    </View>
  );
}

function Passage({ caption, text }: { caption: string; text: string }): ReactNode {
  return (
    <Section caption={caption}>
      <View style={styles.paragraphs}>
        {paragraphsOf(text).map((paragraph, index) => (
          <Words key={index} selectable>
            {paragraph}
          </Words>
        ))}
      </View>
    </Section>
  );
}

export function OfficialAlertText({ alert, placeName, zone }: OpenedAlert): ReactNode {
  const { now } = useReader();
  const severity = alert.severity === 'Unknown' ? 'Severity not stated' : alert.severity;
  return (
    <>
      <View>
        <Words size="action" role="heading" aria-level={2}>
          {alert.event}
        </Words>
        <Words size="caption" tone="muted">
          {joined([hasEnded(alert, now) && 'Ended', severity, placeName])}
        </Words>
      </View>
      {alert.headline ? <Words selectable>{alert.headline}</Words> : null}
      <View style={styles.moments}>
        <Moment caption="From" iso={alert.onset} zone={zone} />
        <Moment caption="Until" iso={alert.ends} zone={zone} />
      </View>
      {alert.instruction?.trim() ? <Passage caption="What to do" text={alert.instruction} /> : null}
      <Passage
        caption="Details"
        text={alert.description?.trim() || 'This alert came with no further details.'}
      />
      <Words size="caption" tone="muted">
        Issued by {alert.sender ?? 'the National Weather Service'}
      </Words>
    </>
  );
}

const styles = StyleSheet.create({
  moments: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.section },
  moment: { flexGrow: 1 },
  paragraphs: { gap: 14 },
});
