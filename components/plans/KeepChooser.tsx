import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DotSwitch } from '@/components/ui/DotSwitch';
import { goBack } from '@/components/ui/goBack';
import { RailList } from '@/components/ui/RailList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Spread } from '@/components/ui/Spread';
import { SPACE } from '@/components/ui/tokens';
import { WordButton } from '@/components/ui/WordButton';
import { Words } from '@/components/ui/Words';
import { useKeep } from '@/contexts/holdings';
import { usePreference } from '@/contexts/preferences';
import { useActiveIds } from '@/contexts/tier';
import type { CustomAlert } from '@/core/alerts/schema';
import { alertTitle } from '@/core/alerts/words';
import { stillToChoose, toggleKept, type Holdings } from '@/core/downgrade';
import { allowanceWords, planName } from '@/core/planWords';
import { joined } from '@/core/text';
import { TIER_LIMITS } from '@/core/tiers';

/** Chooses the places and alerts that stay active on a tier too small for them all. */
export function KeepChooser({ title, holdings }: { title: string; holdings: Holdings }): ReactNode {
  const { tier, places, alerts } = holdings;
  const [units] = usePreference('units');
  const keep = useKeep();
  const [chosen, setChosen] = useState(useActiveIds());
  const missing = stillToChoose(holdings, chosen);

  function save(): void {
    keep(chosen);
    goBack();
  }

  const alertSwitch = (alert: CustomAlert): ReactNode => (
    <DotSwitch
      label={alertTitle(alert, units)}
      note={joined([
        places.find(({ id }) => id === alert.locationId)?.name,
        chosen.alerts.has(alert.id) ? !alert.enabled && 'Off' : 'Suspended',
      ])}
      on={chosen.alerts.has(alert.id)}
      disabled={TIER_LIMITS[tier].alerts === 0 || !chosen.places.has(alert.locationId)}
      onChange={() => setChosen(toggleKept(holdings, chosen, 'alerts', alert.id))}
    />
  );
  const header = (
    <View style={styles.header}>
      <View style={styles.reason}>
        <Words size="row">Choose what stays active.</Words>
        <Words tone="muted">
          {planName(tier)} covers {allowanceWords(tier)}. The rest stay saved, but send nothing.
        </Words>
      </View>
      <Section caption="Locations" aside={`${chosen.places.size} of ${places.length} kept`}>
        {places.map(({ id, name }) => (
          <View key={id} style={styles.place}>
            <DotSwitch
              label={name}
              note={chosen.places.has(id) ? 'Sends notifications' : 'Read-only: forecast only'}
              on={chosen.places.has(id)}
              onChange={() => setChosen(toggleKept(holdings, chosen, 'places', id))}
            />
          </View>
        ))}
      </Section>
      {alerts.length > 0 && (
        <Section caption="Custom alerts" aside={`${chosen.alerts.size} of ${alerts.length} kept`} />
      )}
    </View>
  );
  const footer = (
    <>
      {missing && (
        <Words size="caption" tone="accent" role="alert">
          {missing}
        </Words>
      )}
      <Spread>
        <WordButton label="See plans" tone="muted" onPress={() => router.push('/paywall')} />
        <WordButton label="Save" disabled={missing !== null} onPress={save} />
      </Spread>
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <RailList
        data={alerts}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={({ item }) => <View style={styles.alert}>{alertSwitch(item)}</View>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.section, paddingTop: 4, paddingBottom: 2 },
  reason: { gap: 6 },
  place: { paddingVertical: 4 },
  alert: { paddingVertical: 6 },
});
