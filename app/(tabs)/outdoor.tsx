import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { OutdoorDayView } from '@/components/outdoor/OutdoorDayView';
import { OutdoorLoading } from '@/components/outdoor/OutdoorLoading';
import { PlaceScreen } from '@/components/places/PlaceScreen';
import { ForecastGate } from '@/components/weather/ForecastGate';

export default function Outdoor(): ReactNode {
  return (
    <PlaceScreen
      right={{
        icon: 'info-outline',
        label: 'How hours are scored',
        onPress: () => router.push('/scoring'),
      }}
    >
      {(place) => (
        <ForecastGate place={place} loading={<OutdoorLoading />}>
          {(forecast) => <OutdoorDayView place={place} forecast={forecast} />}
        </ForecastGate>
      )}
    </PlaceScreen>
  );
}
