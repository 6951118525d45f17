import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import { joined } from '@/core/text';

const CREDITS: [source: string, gives: string][] = [
  [
    'National Weather Service',
    'Forecasts, official alerts and radar. It does not endorse Fairbell',
  ],
  ['US Census Bureau', 'Street addresses and map outlines'],
  ['GeoNames', 'Place names from geonames.org, CC BY 4.0'],
  ['Public Sans', 'Typeface, SIL Open Font License 1.1'],
  ['Weather Icons', 'By Erik Flowers, SIL Open Font License 1.1'],
  ['Material Icons', 'By Google, Apache License 2.0'],
  ['Leaflet', 'The map in a browser, BSD 2-Clause License'],
  ['vandamd/weather', 'The open-source app from which Fairbell’s look grew'],
];

export function AboutText(): ReactNode {
  // A browser has no installed package to ask.
  const version = nativeApplicationVersion ?? Constants.expoConfig?.version;
  return (
    <>
      <View accessible>
        <Words size="display">Fairbell</Words>
        <Words size="caption" tone="muted" selectable>
          {joined(['Version', version, nativeBuildVersion && `(${nativeBuildVersion})`], ' ')}
        </Words>
      </View>
      <Section caption="Your safety">
        <Words>
          Fairbell does not replace emergency alerts. A notification can be late or lost, so keep
          your phone’s emergency alerts on and follow local officials.
        </Words>
      </Section>
      <Section caption="What the server stores">
        <Words>
          To send your alerts, it keeps your locations with their names, your custom alerts and
          categories, your units, time format and time zone, your kind of phone and its notification
          address, your plan with its receipt, and 90 days of History.
        </Words>
        <Words tone="muted">
          All of it is under a random ID. There is no account, and no record of your name or email.
        </Words>
      </Section>
      <Section caption="Credits">
        {CREDITS.map(([source, gives]) => (
          <View key={source} accessible style={styles.credit}>
            <Words>{source}</Words>
            <Words size="caption" tone="muted">
              {gives}
            </Words>
          </View>
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ credit: { paddingVertical: 3 } });
