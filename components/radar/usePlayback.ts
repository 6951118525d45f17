import equal from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { frameIndexAt, templatesToHold, type Frame } from '@/core/radar/frames';

const FRAME_MS = 500;
/** The loop rests on the newest frame, so that it is plain where it ends. */
const NEWEST_FRAME_MS = 1500;

export interface Playback {
  /** Undefined while there are no frames. */
  frame: Frame | undefined;
  index: number;
  /** What the map should keep loaded. */
  templates: readonly string[];
  playing: boolean;
  toggle(): void;
  /** Stops on a frame. */
  seek(index: number): void;
}

/** Steps through the frames, waiting whenever the map is `busy` loading them. */
export function usePlayback(frames: readonly Frame[], busy: boolean): Playback {
  const [playing, setPlaying] = useState(false);
  // Null stays with the newest frame as more arrive.
  const [time, setTime] = useState<number | null>(null);
  const timeAt = (at: number): number | null => frames.slice(0, -1)[at]?.time ?? null;
  const index = frameIndexAt(frames, time);
  const isNewest = index === frames.length - 1;
  const nextTime = timeAt(isNewest ? 0 : index + 1);

  const [held, setHeld] = useState<readonly string[]>([]);
  const templates = templatesToHold(held, frames, index);
  if (!equal(held, templates)) setHeld(templates);

  useEffect(() => {
    if (!playing || busy) return;
    const timer = setTimeout(() => setTime(nextTime), isNewest ? NEWEST_FRAME_MS : FRAME_MS);
    return () => clearTimeout(timer);
  }, [playing, busy, nextTime, isNewest]);

  // Whoever comes back to the app should find the weather now, not a moment from an old loop.
  useEffect(() => {
    const changes = AppState.addEventListener('change', (state) => {
      if (state !== 'background') return;
      setPlaying(false);
      setTime(null);
    });
    return () => changes.remove();
  }, []);

  return {
    frame: frames[index],
    index,
    templates,
    playing,
    toggle() {
      if (!playing) setTime(nextTime);
      setPlaying(!playing);
    },
    seek(to) {
      setPlaying(false);
      setTime(timeAt(to));
    },
  };
}
