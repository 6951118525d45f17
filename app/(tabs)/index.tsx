import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { HomeCards } from '@/components/home/HomeCards';
import { HomeLoading } from '@/components/home/HomeLoading';
import { useMarkedHour } from '@/components/home/useMarkedHour';
import { PlaceScreen } from '@/components/places/PlaceScreen';
import { ForecastGate } from '@/components/weather/ForecastGate';

export default function Home(): ReactNode {
  const mark = useMarkedHour();
  return (
    <PlaceScreen
      right={{
        icon: 'tune',
        label: 'Forecast options',
        onPress: () => router.push('/home-options'),
      }}
    >
      {(place) => (
        <ForecastGate place={place} loading={<HomeLoading />}>
          {(forecast) => <HomeCards place={place} forecast={forecast} {...mark} />}
        </ForecastGate>
      )}
    </PlaceScreen>
  );
}
