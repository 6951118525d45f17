import type { ReactNode } from 'react';

import { DotSwitch } from '@/components/ui/DotSwitch';
import { usePreference } from '@/contexts/preferences';
import { categorySchema, type Category } from '@/core/hazards/categories';
import { capitalized } from '@/core/text';

const HOLDS: Record<Category, string> = {
  tornado: 'Tornado warnings and watches',
  storm: 'Thunderstorms, hurricanes, high wind, winter storms and dust',
  flood: 'Flash, river and coastal floods, storm surge and tsunamis',
  freeze: 'Frost, freezes and extreme cold',
  heat: 'Heat advisories and extreme heat',
  other: 'Evacuations, fire warnings and everything else',
};

/** Which official alerts send a notification. */
export function CategorySwitches(): ReactNode {
  const [chosen, setChosen] = usePreference('officialCategories');
  const { options } = categorySchema;
  return options.map((category) => (
    <DotSwitch
      key={category}
      label={capitalized(category)}
      note={HOLDS[category]}
      on={chosen.includes(category)}
      onChange={(on) =>
        setChosen(options.filter((each) => (each === category ? on : chosen.includes(each))))
      }
    />
  ));
}
