import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { useFonts } from 'expo-font';

import { ICON_FONT } from '@/components/ui/Icon';
import { TYPEFACE } from '@/components/ui/tokens';
import { WEATHER_FONT } from '@/components/weather/WeatherGlyph';

/** True once the fonts have loaded, or failed to: a warning is worth showing in any typeface. */
export function useBundledFonts(): boolean {
  const [loaded, failure] = useFonts({
    [TYPEFACE]: PublicSans_400Regular,
    ...ICON_FONT,
    ...WEATHER_FONT,
  });
  return loaded || failure !== null;
}
