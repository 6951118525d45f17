import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { DotSwitch } from '@/components/ui/DotSwitch';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/components/ui/theme';
import { SPACE, TYPE } from '@/components/ui/tokens';
import { Touch } from '@/components/ui/Touch';
import { Words } from '@/components/ui/Words';
import { useAlertActions } from '@/contexts/alerts';
import { useWatchedValues } from '@/contexts/watchedValues';
import { quietWords } from '@/core/alerts/quietHours';
import type { CustomAlert } from '@/core/alerts/schema';
import {
  isUnsynced,
  noForecastWords,
  quietUntil,
  watchStatus,
  type HeldAlert,
  type StatusLine,
} from '@/core/alerts/status';
import { alertTitle, outlookFor } from '@/core/alerts/words';
import type { Place } from '@/core/places';
import { joined } from '@/core/text';

export const PENDING_SYNC = 'Pending sync';
/** Room is kept for the chip, so that nothing moves while an edit is sent. */
export const CHIP_HEIGHT = TYPE.caption.line + 2;

const PADDING = 11;

interface Props {
  alert: CustomAlert;
  place: Place;
  held: HeldAlert | undefined;
  suspended: boolean;
}

export function AlertRow({ alert, place, held, suspended }: Props): ReactNode {
  const { series, failure, reader } = useWatchedValues(alert.type, place);
  const { setEnabled } = useAlertActions();
  const titleLine = TYPE.row.line * Math.min(useTheme().textScale, TYPE.row.mostScale);

  function status(): StatusLine {
    if (suspended) return { words: 'Suspended', notable: false };
    if (!alert.enabled) return { words: 'Off', notable: false };
    if (!series) return { words: noForecastWords(failure), notable: false };
    const heldUntil = held?.state === 'triggered' ? null : quietUntil(alert, reader);
    return watchStatus(alert.type, outlookFor(alert, series, reader), heldUntil);
  }

  const title = alertTitle(alert, reader.units);
  const quiet = quietWords(alert, reader.clock.hour12);
  const terms = [place.name, `next ${alert.windowHours} h`, quiet && `quiet ${quiet}`];
  const { words, notable } = status();
  const pending = isUnsynced(alert, held);
  return (
    <View style={styles.row}>
      <View style={{ marginTop: PADDING + (titleLine - SPACE.touch) / 2 }}>
        <DotSwitch
          bare
          label={`${title}, ${place.name}`}
          on={alert.enabled && !suspended}
          disabled={suspended}
          onChange={(on) => setEnabled(alert.id, on)}
        />
      </View>
      <Touch
        aria-label={joined([joined([title, ...terms], ', '), words, pending && PENDING_SYNC], '. ')}
        onPress={() => router.push({ pathname: '/alert-editor', params: { id: alert.id } })}
        style={styles.words}
      >
        <Words size="row" tone={suspended ? 'muted' : 'ink'}>
          {title}
        </Words>
        <Words size="caption" tone="muted">
          {joined(terms)}
        </Words>
        <View style={styles.status}>
          <Words size="caption" tone={notable ? 'accent' : 'muted'} style={styles.statusWords}>
            {words}
            {notable && <Icon name="notifications" size={13} tone="accent" />}
          </Words>
          {pending && <Chip label={PENDING_SYNC} />}
        </View>
      </Touch>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, paddingVertical: PADDING },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    minHeight: CHIP_HEIGHT,
  },
  statusWords: { flexShrink: 1 },
});
