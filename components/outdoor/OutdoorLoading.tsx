import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClock } from '@/contexts/clock';

import { DayChart } from './DayChart';
import { SunTimes } from './SunTimes';
import { Verdict } from './Verdict';
import { WEEK_STRIP_HEIGHT } from './WeekStrip';

export function OutdoorLoading(): ReactNode {
  const clock = useClock();
  return (
    <View aria-busy>
      <SunTimes sun={null} isToday clock={clock} />
      <Verdict
        summary={{ caution: null, rating: null, words: 'Getting the forecast…' }}
        advice={null}
      />
      <View style={styles.week} />
      <DayChart day={null} clock={clock} />
    </View>
  );
}

const styles = StyleSheet.create({ week: { height: WEEK_STRIP_HEIGHT + 36 } });
