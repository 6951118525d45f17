import { useState, type ReactNode } from 'react';

import { Choices } from '@/components/ui/Choices';
import { Overlay } from '@/components/ui/Overlay';
import { Section } from '@/components/ui/Section';
import { Setting } from '@/components/ui/Setting';
import { Spread } from '@/components/ui/Spread';
import { WordButton } from '@/components/ui/WordButton';
import { Words } from '@/components/ui/Words';
import { useClock } from '@/contexts/clock';
import { toMinutes } from '@/core/alerts/quietHours';
import { timeOfDay } from '@/core/time/words';

const steps = (length: number, step: number): string[] =>
  Array.from({ length }, (_, index) => String(index * step).padStart(2, '0'));
const HOURS = steps(24, 1);
const MINUTES = steps(12, 5).map((value) => ({ value, label: `:${value}` }));

interface Props {
  caption: string;
  /** "HH:MM". */
  time: string;
  onChange(time: string): void;
}

/** A time of day that opens a page of hours and minutes. */
export function TimeSetting({ caption, time, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const { hour12 } = useClock();
  const [hour, minute] = time.split(':');
  const worded = (each: string): string => timeOfDay(toMinutes(each), hour12);
  const close = (): void => setOpen(false);
  const footer = (
    <Spread>
      <Words size="action" tone="accent" aria-live="polite">
        {worded(time)}
      </Words>
      <WordButton label="Done" onPress={close} />
    </Spread>
  );
  return (
    <>
      <Setting caption={caption} value={worded(time)} onPress={() => setOpen(true)} />
      {open && (
        <Overlay title={caption} onClose={close} footer={footer}>
          <Section caption="Hour">
            <Choices
              layout="grid"
              caption="Hour"
              choices={HOURS.map((value) => ({ value, label: worded(`${value}:00`) }))}
              value={hour}
              onChange={(value) => onChange(`${value}:${minute}`)}
            />
          </Section>
          <Section caption="Minutes">
            <Choices
              layout="grid"
              caption="Minutes"
              choices={MINUTES}
              value={minute}
              onChange={(value) => onChange(`${hour}:${value}`)}
            />
          </Section>
        </Overlay>
      )}
    </>
  );
}
