import 'leaflet/dist/leaflet.css';

import * as L from 'leaflet';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { RADAR_OPACITY, WATER, ZOOM, type RadarMapProps } from '@/components/radar/mapContract';
import { useTheme } from '@/components/ui/theme';

import { FrameLayer } from './frameLayer';
import { NameLayer } from './nameLayer';
import { GroundLayer, hazardLayer, UNDER_RADAR } from './outlines';

/** The radar over bundled outlines, for a browser. */
export function LeafletMap(props: RadarMapProps): ReactNode {
  const { lat, lon, name } = props.place;
  const { scheme } = useTheme();
  const animate = !useReducedMotion();
  const [map, setMap] = useState<L.Map | null>(null);

  const attach = useCallback(
    (element: HTMLDivElement) => {
      const made = L.map(element, {
        center: [lat, lon],
        zoom: ZOOM.first,
        minZoom: ZOOM.min,
        maxZoom: ZOOM.max,
        preferCanvas: true,
        zoomControl: false,
        attributionControl: false,
        fadeAnimation: false,
        // Its timer outlives a map that is removed in mid-zoom, and then throws.
        zoomAnimation: false,
        inertia: animate,
      });
      made.createPane(UNDER_RADAR).style.zIndex = '150';
      const resizes = new ResizeObserver(() => made.invalidateSize());
      resizes.observe(element);
      setMap(made);
      return () => {
        resizes.disconnect();
        made.remove();
      };
    },
    [lat, lon, animate],
  );

  return (
    <>
      <div
        ref={attach}
        role="application"
        aria-label={`Radar map around ${name}`}
        style={{ flex: 1, background: WATER[scheme], isolation: 'isolate' }}
      />
      {map && <Layers {...props} map={map} animate={animate} />}
    </>
  );
}

function useLayer(map: L.Map, layer: L.Layer): void {
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);
}

function Layers({
  ref,
  map,
  animate,
  place,
  hazards,
  templates,
  shown,
  ...reports
}: RadarMapProps & { map: L.Map; animate: boolean }): ReactNode {
  const { ink, paper, muted, hairline } = useTheme().colors;
  const ground = useMemo(
    () => new GroundLayer({ paper, muted, hairline }),
    [paper, muted, hairline],
  );
  const warnings = useMemo(() => hazardLayer(hazards, ink, paper), [hazards, ink, paper]);
  const names = useMemo(
    () => new NameLayer(place, { ink, paper, muted }),
    [place, ink, paper, muted],
  );
  useLayer(map, ground);
  useLayer(map, warnings);
  useLayer(map, names);

  useImperativeHandle(
    ref,
    () => ({
      recenter: () => map.setView([place.lat, place.lon], ZOOM.first, { animate }),
      zoomBy: (levels) => map.setZoom(map.getZoom() + levels),
    }),
    [map, place, animate],
  );

  return templates.map((template) => (
    <FrameTiles key={template} map={map} template={template} shown={shown} {...reports} />
  ));
}

function FrameTiles({
  map,
  template,
  shown,
  onBusy,
  onFailure,
}: Pick<RadarMapProps, 'shown' | 'onBusy' | 'onFailure'> & { map: L.Map; template: string }): null {
  const layer = useMemo(
    () => new FrameLayer(template, { onBusy, onFailure }),
    [template, onBusy, onFailure],
  );
  const opacity = template === shown ? RADAR_OPACITY : 0;
  useEffect(() => void layer.setOpacity(opacity), [layer, opacity]);
  useLayer(map, layer);
  return null;
}
