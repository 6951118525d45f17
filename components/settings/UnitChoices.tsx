import type { ReactNode } from 'react';

import { Choices } from '@/components/ui/Choices';
import { Section } from '@/components/ui/Section';
import { usePreference } from '@/contexts/preferences';
import { UNITS, unitsSchema, type Units } from '@/core/units';

const NAMES: Record<Units[keyof Units], string> = {
  F: 'Fahrenheit',
  C: 'Celsius',
  mph: 'Miles per hour',
  kmh: 'Kilometers per hour',
  mi: 'Miles',
  km: 'Kilometers',
};

export function UnitChoices({
  caption,
  quantity,
}: {
  caption: string;
  quantity: keyof Units;
}): ReactNode {
  const [units, setUnits] = usePreference('units');
  return (
    <Section caption={caption}>
      <Choices
        caption={caption}
        choices={unitsSchema.shape[quantity].options.map((value) => ({
          value,
          label: UNITS[value].label,
          note: NAMES[value],
        }))}
        value={units[quantity]}
        onChange={(unit) => setUnits({ ...units, [quantity]: unit })}
      />
    </Section>
  );
}
