import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Page } from '@/components/ui/Page';
import { BACK } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import { useCustomAlerts } from '@/contexts/alerts';
import type { Candidate } from '@/contexts/placeCheck';
import { usePlaces } from '@/contexts/places';
import { positionKey, type Place } from '@/core/places';
import { TROUBLE_WORDS } from '@/core/placeTrouble';
import { counted } from '@/core/text';

import { CandidateSummary } from './CandidateSummary';
import { Remark } from './Remark';
import { useNameForm } from './useNameForm';

interface Props {
  title: string;
  candidate: Candidate;
  replaced: Place | undefined;
  saved: boolean;
  onBack(): void;
  onSave(name: string): void;
}

/** Names the place that was found, and says what saving it will do. */
export function NameStep({ title, candidate, replaced, saved, onBack, onSave }: Props): ReactNode {
  const { draft, lacksForecast } = candidate;
  const form = useNameForm(draft.name, (name) => saved || onSave(name), onBack);
  // A phone's own Back returns to the search too.
  usePreventRemove(!saved, form.leave);
  // A browser lost its focus with the search. On a phone, the keyboard would hide what is said here.
  const { focus } = form;
  useEffect(() => (Platform.OS === 'web' ? focus() : undefined), [focus]);

  const others = usePlaces().filter((place) => !saved && place !== replaced);
  const twin = others.find((place) => positionKey(place) === positionKey(draft));
  const follower = others.find(({ isCurrent }) => isCurrent);
  const alerts = useCustomAlerts().filter(({ locationId }) => locationId === replaced?.id);
  return (
    <Page title={title} left={{ ...BACK, onPress: form.leave }} footer={form.saveButton}>
      {form.field}
      {lacksForecast && <Remark {...TROUBLE_WORDS.noForecast} />}
      {twin && (
        <Remark title="You already have this place." detail={`It’s saved as “${twin.name}”.`} />
      )}
      <CandidateSummary candidate={candidate} />
      {draft.isCurrent && (
        <Section caption="Follows your position">
          <Words tone="muted">
            It moves with you when you open Fairbell, never in the background.
            {follower && ` “${follower.name}” will stay where it is now.`}
          </Words>
        </Section>
      )}
      {replaced && (
        <Section caption="Replaces">
          <Words size="row">{replaced.name}</Words>
          {alerts.length > 0 && (
            <Words tone="muted">
              Its {counted(alerts.length, 'custom alert')} will watch the new place.
            </Words>
          )}
        </Section>
      )}
    </Page>
  );
}
