import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Choices } from '@/components/ui/Choices';
import { ChoiceSetting } from '@/components/ui/ChoiceSetting';
import { Section } from '@/components/ui/Section';
import { usePlaces } from '@/contexts/places';
import { useActiveIds } from '@/contexts/tier';
import { READ_ONLY, windowNote } from '@/core/alerts/editorWords';
import { ALERT_KINDS, ALERT_TYPES, WINDOWS } from '@/core/alerts/types';

import { Hint } from './Hint';
import { PlaceWarning } from './PlaceWarning';
import { QuietHoursFields } from './QuietHoursFields';
import { ThresholdField } from './ThresholdField';
import type { Editing } from './useAlertForm';

const TYPE_CHOICES = ALERT_TYPES.map((value) => ({
  value,
  label: ALERT_KINDS[value].when,
  note: ALERT_KINDS[value].use,
}));
const WINDOW_CHOICES = WINDOWS.map((value) => ({ value, label: `${value} h` }));

export function AlertFields({ editing }: { editing: Editing }): ReactNode {
  const { form, place, typed, change, changeType } = editing;
  const activePlaces = useActiveIds().places;
  const placeChoices = usePlaces().map(({ id, name }) => ({
    value: id,
    label: name,
    note: activePlaces.has(id) ? undefined : READ_ONLY,
  }));
  return (
    <>
      <ChoiceSetting
        caption="Tell me when"
        choices={TYPE_CHOICES}
        value={form.type}
        onChange={changeType}
      />
      <ThresholdField
        type={form.type}
        text={form.text}
        fault={typed.fault}
        onChange={(text) => change({ text })}
      />
      <View>
        <ChoiceSetting
          caption="Location"
          choices={placeChoices}
          value={form.locationId}
          onChange={(locationId) => change({ locationId })}
        />
        {place && <PlaceWarning type={form.type} place={place} />}
      </View>
      <Section caption="Look ahead">
        <Choices
          layout="row"
          caption="Look ahead"
          choices={WINDOW_CHOICES}
          value={form.windowHours}
          onChange={(windowHours) => change({ windowHours })}
        />
        <Hint>{windowNote(form)}</Hint>
      </Section>
      <QuietHoursFields form={form} onChange={change} />
    </>
  );
}
