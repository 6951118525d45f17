import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import type { HourPoint } from '@/core/forecast/schema';
import { CARD_NAMES } from '@/core/home/cards';
import { stripHours } from '@/core/home/hours';
import { extraFields } from '@/core/home/values';
import { counted, joined } from '@/core/text';
import { zoneName } from '@/core/time/words';

import type { CardProps } from './cardProps';
import { COLUMN, HourColumn } from './HourColumn';
import { HourLegend } from './HourLegend';
import { useFirstPaint } from './useFirstPaint';

type Edge = 'start' | 'end' | null;

function edgeOf({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): Edge {
  if (contentOffset.x < 1) return 'start';
  return contentOffset.x + layoutMeasurement.width > contentSize.width - 1 ? 'end' : null;
}

export function HoursCard({
  forecast,
  detail,
  marked,
  ...column
}: CardProps & { marked: number | null }): ReactNode {
  const { reader, highlighter } = column;
  const animated = !useReducedMotion();
  const { painted, listProps } = useFirstPaint();
  const strip = useRef<FlashListRef<HourPoint>>(null);
  const [edge, setEdge] = useState<Edge>('start');

  const hours = useMemo(() => stripHours(forecast.hours, marked), [forecast.hours, marked]);
  const fields = ['precipPct', ...extraFields(hours, detail, highlighter)] as const;
  const index = hours.findIndex(({ time }) => time === marked);

  useEffect(() => {
    if (!painted || index < 0) return;
    const list = strip.current;
    void list?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
    return () => list?.scrollToTop({ animated: false });
  }, [painted, index]);

  function turn(direction: 1 | -1): void {
    if (!strip.current) return;
    const page = strip.current.getWindowSize().width - COLUMN.width;
    const offset = Math.max(0, strip.current.getAbsoluteLastScrollOffset() + direction * page);
    strip.current.scrollToOffset({ offset, animated });
  }

  if (hours.length === 0) {
    return (
      <Section caption={CARD_NAMES.hours}>
        <Words tone="muted">The hourly forecast isn’t available right now.</Words>
      </Section>
    );
  }
  const zone = zoneName(reader.now, reader.clock);
  return (
    <>
      <View style={styles.header}>
        <Words size="caption" role="heading" aria-level={2} style={styles.fill}>
          {joined([`Next ${counted(hours.length, 'hour')}`, zone], ', in ')}
        </Words>
        <IconButton
          icon="chevron-left"
          label="Earlier hours"
          disabled={edge === 'start'}
          onPress={() => turn(-1)}
        />
        <IconButton
          icon="chevron-right"
          label="Later hours"
          disabled={edge === 'end'}
          onPress={() => turn(1)}
        />
      </View>
      <View style={styles.strip}>
        <HourLegend hours={hours} fields={fields} units={reader.units} />
        <View style={styles.fill}>
          <FlashList
            ref={strip}
            horizontal
            data={hours}
            renderItem={({ item: hour }) => (
              <HourColumn {...column} hour={hour} fields={fields} isMarked={hour.time === marked} />
            )}
            keyExtractor={({ time }) => String(time)}
            showsHorizontalScrollIndicator={false}
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            onScroll={({ nativeEvent }) => setEdge(edgeOf(nativeEvent))}
            {...listProps}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The arrow, not its touch target, lines up with the margin.
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -11 },
  strip: { flexDirection: 'row' },
  fill: { flex: 1 },
});
