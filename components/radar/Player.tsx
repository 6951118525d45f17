import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/components/ui/theme';
import { Words } from '@/components/ui/Words';
import { useReader } from '@/contexts/clock';
import { useForecast } from '@/contexts/weather';
import type { Place } from '@/core/places';
import { frameAge, isDelayed, type Frame } from '@/core/radar/frames';
import { joined } from '@/core/text';
import { exactTime, zoneName } from '@/core/time/words';

import { FrameSlider } from './FrameSlider';
import type { Playback } from './usePlayback';

interface Props {
  place: Place;
  frames: readonly Frame[];
  playback: Playback;
  /** The map is still loading tiles. */
  busy: boolean;
}

/** The frame's time, over play and the slider. */
export function Player({ place, frames, playback, busy }: Props): ReactNode {
  const { largeText } = useTheme();
  const { clock, now } = useReader(useForecast(place).forecast?.timeZone);
  const { frame, index, playing, toggle, seek } = playback;
  const time = frame
    ? joined([exactTime(frame.time, clock), zoneName(frame.time, clock)], ' ')
    : 'Getting the radar…';
  const age = frame && frameAge(frame.time, now);

  return (
    <View>
      <View style={!largeText && styles.when}>
        <Words tabular selectable={false} tone={frame ? 'ink' : 'muted'}>
          {time}
        </Words>
        <Words tabular selectable={false} size="caption" tone="muted">
          {frame && busy && !playing ? 'Loading…' : (age ?? ' ')}
        </Words>
      </View>
      {isDelayed(frames, now) && (
        <Words size="caption" tone="accent">
          Delayed. Storms may have moved.
        </Words>
      )}
      <View style={styles.controls}>
        <IconButton
          icon={playing ? 'pause' : 'play-arrow'}
          label={playing ? 'Pause' : 'Play'}
          disabled={frames.length < 2}
          onPress={toggle}
        />
        <FrameSlider
          count={frames.length}
          index={index}
          says={joined([time, age], ', ')}
          onChange={seek}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  when: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  // The icon, not its touch target, lines up with the margin.
  controls: { flexDirection: 'row', alignItems: 'center', marginLeft: -18 },
});
