import Constants from 'expo-constants';
import { Fragment, useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polygon, WMSTile, type LatLng, type Region } from 'react-native-maps';

import { useTheme } from '@/components/ui/theme';
import type { Position } from '@/core/places';
import { TILE_SIZE } from '@/core/radar/sources';
import { SECOND } from '@/core/time/durations';

import { googleStyle } from './googleStyle';
import { MARKER_SIZE, RADAR_OPACITY, ZOOM, type RadarMapProps } from './mapContract';

const READY_WITHIN = 15 * SECOND;
const TILES_ACROSS_A_PHONE = 1.5;

function squareAround({ lat, lon }: Position): Region {
  const longitudeDelta = (360 / 2 ** ZOOM.first) * TILES_ACROSS_A_PHONE;
  const latitudeDelta = longitudeDelta * Math.cos((lat * Math.PI) / 180);
  return { latitude: lat, longitude: lon, latitudeDelta, longitudeDelta };
}

const toLatLng = ([longitude = 0, latitude = 0]: number[]): LatLng => ({ latitude, longitude });

/** The radar over Google's map. */
export function RadarMap(props: RadarMapProps): ReactNode {
  const { onFailure } = props;
  // Without a key, Google's SDK ends the app as the map is made.
  const hasKey = Boolean(Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS]);
  useEffect(() => {
    if (!hasKey) onFailure('noMapsKey');
  }, [hasKey, onFailure]);
  return hasKey && <GoogleMap {...props} />;
}

function GoogleMap({ ref, place, hazards, templates, shown, onFailure }: RadarMapProps): ReactNode {
  const theme = useTheme();
  const { ink, paper } = theme.colors;
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);

  // The map has no error event: it just never gets ready.
  useEffect(() => {
    if (ready) return;
    const timer = setTimeout(() => onFailure('mapDown'), READY_WITHIN);
    return () => clearTimeout(timer);
  }, [ready, onFailure]);

  useImperativeHandle(
    ref,
    () => ({
      recenter: () => map.current?.animateToRegion(squareAround(place)),
      zoomBy: (levels) =>
        void map.current?.getCamera().then(
          (camera) => map.current?.animateCamera({ zoom: (camera.zoom ?? ZOOM.first) + levels }),
          () => null,
        ),
    }),
    [place],
  );

  return (
    <MapView
      ref={map}
      provider="google"
      accessibilityLabel={`Radar map around ${place.name}`}
      style={StyleSheet.absoluteFill}
      customMapStyle={googleStyle(theme)}
      initialRegion={squareAround(place)}
      minZoomLevel={ZOOM.min}
      maxZoomLevel={ZOOM.max}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setReady(true)}
    >
      <Marker
        coordinate={toLatLng([place.lon, place.lat])}
        anchor={{ x: 0.5, y: 0.5 }}
        title={place.name}
      >
        <View style={[styles.marker, { backgroundColor: ink, borderColor: paper }]} />
      </Marker>
      {/* Android's map loses track of a child when another is put before it, so all are remade. */}
      <Fragment key={hazards.map(({ id }) => id).join()}>
        {hazards
          .flatMap(({ polygons }) => polygons?.flat() ?? [])
          .map((ring, index) => (
            <Polygon
              key={index}
              coordinates={ring.map(toLatLng)}
              strokeColor={ink}
              strokeWidth={2}
              fillColor={`${ink}14`}
              zIndex={1}
            />
          ))}
        {/* A mounted layer ignores a new template, so each frame has a layer of its own. */}
        {templates.map((template) => (
          <WMSTile
            key={template}
            urlTemplate={template}
            tileSize={TILE_SIZE}
            opacity={template === shown ? RADAR_OPACITY : 0}
          />
        ))}
      </Fragment>
    </MapView>
  );
}

const styles = StyleSheet.create({
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: MARKER_SIZE, borderWidth: 2 },
});
