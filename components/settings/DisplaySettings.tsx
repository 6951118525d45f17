import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ChoiceSetting } from '@/components/ui/ChoiceSetting';
import { Setting } from '@/components/ui/Setting';
import { useTheme } from '@/components/ui/theme';
import { ACCENTS } from '@/components/ui/tokens';
import { usePreference } from '@/contexts/preferences';
import { shownCards } from '@/core/home/cards';
import { accentSchema } from '@/core/preferences';
import { capitalized } from '@/core/text';
import { UNITS } from '@/core/units';

import { CLOCK_CHOICES, DETAIL_CHOICES, THEME_CHOICES } from './choices';

/** How the forecast looks and reads. */
export function DisplaySettings(): ReactNode {
  const { scheme } = useTheme();
  const [{ temp, speed, distance }] = usePreference('units');
  const [clock, setClock] = usePreference('clock');
  const [theme, setTheme] = usePreference('theme');
  const [accent, setAccent] = usePreference('accent');
  const [detail, setDetail] = usePreference('detail');
  const [cards] = usePreference('homeCards');
  const [hidden] = usePreference('hiddenCards');
  const accents = accentSchema.options.map((value) => ({
    value,
    label: capitalized(value),
    color: ACCENTS[value][scheme],
  }));
  return (
    <>
      <Setting
        caption="Units"
        value={[temp, speed, distance].map((unit) => UNITS[unit].label).join(', ')}
        onPress={() => router.push('/units')}
      />
      <ChoiceSetting
        caption="Time format"
        choices={CLOCK_CHOICES}
        value={clock}
        onChange={setClock}
      />
      <ChoiceSetting caption="Theme" choices={THEME_CHOICES} value={theme} onChange={setTheme} />
      <ChoiceSetting
        caption="Accent"
        tone="accent"
        choices={accents}
        value={accent}
        onChange={setAccent}
      />
      <Setting
        caption="Home cards"
        value={`${shownCards(cards, hidden).length} of ${cards.length} shown`}
        onPress={() => router.push('/home-options')}
      />
      <ChoiceSetting
        caption="Detail"
        choices={DETAIL_CHOICES}
        value={detail}
        onChange={setDetail}
      />
    </>
  );
}
