import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HazardBanners } from '@/components/hazards/HazardBanners';
import { ChoiceSetting } from '@/components/ui/ChoiceSetting';
import { RailScroll } from '@/components/ui/RailScroll';
import { useTheme } from '@/components/ui/theme';
import { useRadar } from '@/contexts/radar';
import { useHazards } from '@/contexts/weather';
import { positionKey, type Place } from '@/core/places';
import type { MapFailure } from '@/core/radar/failures';
import type { RadarRegion } from '@/core/radar/regions';

import type { MapControls } from './mapContract';
import { Player } from './Player';
import { RadarLegend } from './RadarLegend';
import { RadarMap } from './RadarMap';
import { RadarUnavailable } from './RadarUnavailable';
import { usePlayback } from './usePlayback';
import { ZoomButtons } from './ZoomButtons';

interface Props {
  place: Place;
  region: RadarRegion;
  /** The screen holds these, since its title bar has one of the map's buttons. */
  map: MapControls | null;
  onMap(map: MapControls | null): void;
}

export function RadarView({ place, region, map, onMap }: Props): ReactNode {
  const { gutter } = useTheme();
  const { hazards } = useHazards(place);
  const radar = useRadar(region);
  const [busy, setBusy] = useState(false);
  const [mapFailure, setMapFailure] = useState<MapFailure | null>(null);
  const failure = radar.failure ?? mapFailure;
  const playback = usePlayback(failure ? [] : radar.frames, busy);

  // An outage explains the map's own failure, so the map gets a new start when that ends.
  if (radar.failure && mapFailure) setMapFailure(null);

  function retry(): void {
    setMapFailure(null);
    radar.retry();
  }

  function chooseSource(id: string): void {
    setMapFailure(null);
    radar.chooseSource(id);
  }

  return (
    <RailScroll alwaysBounceVertical={false} contentContainerStyle={styles.page}>
      <HazardBanners place={place} />
      {failure ? (
        <RadarUnavailable failure={failure} onRetry={retry} />
      ) : (
        <>
          <View style={[styles.map, { marginHorizontal: -gutter }]}>
            <RadarMap
              key={positionKey(place)}
              ref={onMap}
              place={place}
              hazards={hazards}
              templates={playback.templates}
              shown={playback.frame?.template}
              onBusy={setBusy}
              onFailure={setMapFailure}
            />
            {map && <ZoomButtons map={map} />}
          </View>
          <Player place={place} frames={radar.frames} playback={playback} busy={busy} />
          <RadarLegend source={radar.source} />
        </>
      )}
      <View style={styles.source}>
        <ChoiceSetting
          caption="Radar source"
          choices={radar.offered.map(({ id, name, shows }) => ({
            value: id,
            label: name,
            note: shows,
          }))}
          value={radar.source.id}
          onChange={chooseSource}
        />
      </View>
    </RailScroll>
  );
}

const styles = StyleSheet.create({
  page: { gap: 0, paddingTop: 0, paddingBottom: 14 },
  map: { flexGrow: 1, minHeight: 180, marginBottom: 14 },
  source: { marginTop: 18 },
});
