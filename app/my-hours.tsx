import type { ReactNode } from 'react';

import { ChoiceSetting } from '@/components/ui/ChoiceSetting';
import { DotSwitch } from '@/components/ui/DotSwitch';
import { Page } from '@/components/ui/Page';
import { Words } from '@/components/ui/Words';
import { useClock } from '@/contexts/clock';
import { usePreference } from '@/contexts/preferences';
import { myHoursWords } from '@/core/outdoor/myHours';
import { timeOfDay } from '@/core/time/words';

export default function MyHours(): ReactNode {
  const [hours, setHours] = usePreference('myHours');
  const { hour12 } = useClock();
  const at = (hour: number): string => timeOfDay(hour * 60, hour12);
  const choices = Array.from({ length: 24 }, (_, hour) => ({ value: hour, label: at(hour) }));
  return (
    <Page title="My hours">
      <Words tone="muted">
        Best windows and each day’s mark use only the hours when you’re free. If you work 9 to 5,
        choose {at(17)} to {at(9)}.
      </Words>
      <ChoiceSetting
        layout="grid"
        caption="From"
        choices={choices}
        value={hours.from}
        onChange={(from) => setHours({ ...hours, from })}
      />
      <ChoiceSetting
        layout="grid"
        caption="To"
        choices={choices}
        value={hours.to}
        onChange={(to) => setHours({ ...hours, to })}
      />
      <DotSwitch
        label="After dark counts"
        on={hours.afterDark}
        onChange={(afterDark) => setHours({ ...hours, afterDark })}
      />
      <Words tone="accent" aria-live="polite">
        {myHoursWords(hours, hour12)}
      </Words>
    </Page>
  );
}
