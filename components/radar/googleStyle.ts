import type { MapStyleElement } from 'react-native-maps';

import type { Theme } from '@/components/ui/theme';

import { WATER } from './mapContract';

const HIDDEN = [{ visibility: 'off' }];

/** Google's map in the theme's greys, so that the radar is the only colour. */
export function googleStyle({ colors, scheme }: Theme): MapStyleElement[] {
  const paint = (featureType: string, elementType: string, color: string): MapStyleElement => ({
    featureType,
    elementType,
    stylers: [{ color }],
  });
  return [
    paint('all', 'geometry', colors.paper),
    paint('all', 'labels.text.fill', colors.muted),
    paint('all', 'labels.text.stroke', colors.paper),
    paint('administrative', 'geometry.stroke', colors.muted),
    paint('road', 'geometry.fill', colors.hairline),
    paint('water', 'geometry', WATER[scheme]),
    { elementType: 'labels.icon', stylers: HIDDEN },
    { featureType: 'road', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'poi', stylers: HIDDEN },
    { featureType: 'transit', stylers: HIDDEN },
  ];
}
