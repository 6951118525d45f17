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
import type { CustomAlert } from '@/core/alerts/schema';
import { rowStatus, timingWords, type PhoneState } from '@/core/alerts/status';
import { alertTitle } from '@/core/alerts/words';
import type { Place } from '@/core/places';
import { joined } from '@/core/text';

/** Room is kept for the chip, so that nothing moves while an edit is sent. */
export const CHIP_HEIGHT = TYPE.caption.line + 2;

const PADDING = 11;

interface Props {
  alert: CustomAlert;
  place: Place;
  state: PhoneState;
  /** Says that the server lacks this version of the alert. */
  unsent: string | null;
}

export function AlertRow({ alert, place, state, unsent }: Props): ReactNode {
  const watched = useWatchedValues(alert.type, place);
  const { setEnabled } = useAlertActions();
  const { textScale } = useTheme();
  const titleLine = TYPE.row.line * Math.min(textScale, TYPE.row.mostScale);

  const { units, clock } = watched.reader;
  const suspended = state === 'suspended';
  const running = alert.enabled && !suspended;
  const title = alertTitle(alert, units);
  const terms = [place.name, ...timingWords(alert, clock.hour12)];
  const { words, notable } = rowStatus(alert, state, watched);
  const stale = running && watched.stale && 'Stale';
  return (
    <View style={styles.row}>
      <View style={{ marginTop: PADDING + (titleLine - SPACE.touch) / 2 }}>
        <DotSwitch
          bare
          label={`${title}, ${place.name}`}
          on={running}
          disabled={suspended}
          onChange={(on) => setEnabled(alert.id, on)}
        />
      </View>
      <Touch
        aria-label={joined([joined([title, ...terms], ', '), words, stale, unsent], '. ')}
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
            {notable && (
              <>
                &nbsp;
                <Icon name="notifications" size={13 * textScale} tone="accent" />
              </>
            )}
          </Words>
          {stale && <Chip label={stale} tone="accent" />}
          {unsent !== null && <Chip label={unsent} />}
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
