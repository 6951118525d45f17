import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { PlaceScreen } from '@/components/places/PlaceScreen';
import type { MapControls } from '@/components/radar/mapContract';
import { NoRadar } from '@/components/radar/NoRadar';
import { RadarView } from '@/components/radar/RadarView';
import { regionAt } from '@/core/radar/regions';

export default function Radar(): ReactNode {
  const [map, setMap] = useState<MapControls | null>(null);
  const isFocused = useIsFocused();
  return (
    <PlaceScreen
      right={{
        icon: 'my-location',
        label: 'Recenter the map',
        disabled: !map,
        onPress: () => map?.recenter(),
      }}
    >
      {(place) => {
        const region = regionAt(place);
        if (!region) return <NoRadar place={place} />;
        // A hidden tab stays mounted, and would go on playing and loading.
        return isFocused && <RadarView place={place} region={region} map={map} onMap={setMap} />;
      }}
    </PlaceScreen>
  );
}
