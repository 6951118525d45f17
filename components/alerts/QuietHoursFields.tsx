import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Choices } from '@/components/ui/Choices';
import { Section } from '@/components/ui/Section';
import { Spread } from '@/components/ui/Spread';
import { useClock } from '@/contexts/clock';
import { quietWarning } from '@/core/alerts/editorWords';
import { quietFault, type AlertForm } from '@/core/alerts/form';
import {
  NO_QUIET_HOURS,
  OVERNIGHT_QUIET,
  quietWords,
  type QuietHours,
} from '@/core/alerts/quietHours';

import { Hint } from './Hint';
import { TimeSetting } from './TimeSetting';

const CAPTION = 'Quiet hours';

interface Props {
  form: AlertForm;
  onChange(changes: Partial<QuietHours>): void;
}

export function QuietHoursFields({ form, onChange }: Props): ReactNode {
  const { hour12 } = useClock();
  const { quietStart, quietEnd } = form;
  const set = quietStart !== null && quietEnd !== null;
  const offered = set ? { quietStart, quietEnd } : OVERNIGHT_QUIET;
  return (
    <Section caption={CAPTION}>
      <Choices
        layout="row"
        caption={CAPTION}
        choices={[
          { value: 'none', label: 'None' },
          { value: 'set', label: quietWords(offered, hour12) ?? '' },
        ]}
        value={set ? 'set' : 'none'}
        onChange={(value) => onChange(value === 'set' ? offered : NO_QUIET_HOURS)}
      />
      {set && (
        <>
          <Spread style={styles.times}>
            <TimeSetting
              caption="Quiet from"
              time={quietStart}
              onChange={(time) => onChange({ quietStart: time })}
            />
            <TimeSetting
              caption="Quiet until"
              time={quietEnd}
              onChange={(time) => onChange({ quietEnd: time })}
            />
          </Spread>
          <Hint warns role="alert">
            {quietFault(form) ?? quietWarning(form)}
          </Hint>
          <Hint>In your phone’s time zone. Official alerts are never held back.</Hint>
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  times: { justifyContent: 'flex-start', columnGap: 40, paddingVertical: 6 },
});
