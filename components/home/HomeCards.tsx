import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HazardBanners } from '@/components/hazards/HazardBanners';
import { Notice } from '@/components/ui/Notice';
import { RailList } from '@/components/ui/RailList';
import { useTheme } from '@/components/ui/theme';
import { SPACE } from '@/components/ui/tokens';
import { Freshness } from '@/components/weather/Freshness';
import { usePullToRefresh } from '@/components/weather/usePullToRefresh';
import { useReader } from '@/contexts/clock';
import { useHighlighter } from '@/contexts/highlights';
import { usePreference } from '@/contexts/preferences';
import { homeRows, shownCards, type HomeRow } from '@/core/home/cards';
import { weekLines } from '@/core/home/days';
import { markWords } from '@/core/home/hours';

import type { CardProps } from './cardProps';
import { dayColumns } from './dayColumns';
import { DayRow } from './DayRow';
import { DaysCaption } from './DaysCaption';
import { DetailsCard } from './DetailsCard';
import { HoursCard } from './HoursCard';
import { MarkNote } from './MarkNote';
import { NowCard } from './NowCard';
import { OutdoorCard } from './OutdoorCard';
import { useFirstPaint } from './useFirstPaint';
import type { MarkedHour } from './useMarkedHour';

const PLAIN_CARDS = { now: NowCard, days: DaysCaption, outdoor: OutdoorCard, details: DetailsCard };

type Props = Pick<CardProps, 'place' | 'forecast'> & MarkedHour;

export function HomeCards({ place, forecast, marked, unmark }: Props): ReactNode {
  const reader = useReader(forecast.timeZone);
  const highlighter = useHighlighter(place, forecast);
  const refreshControl = usePullToRefresh(place);
  const [detail] = usePreference('detail');
  const [order] = usePreference('homeCards');
  const [hidden] = usePreference('hiddenCards');
  const { painted, listProps } = useFirstPaint();
  const list = useRef<FlashListRef<HomeRow>>(null);

  const week = useMemo(
    () => weekLines(forecast.days, highlighter, reader),
    [forecast.days, highlighter, reader],
  );
  const columns = dayColumns(week, useTheme());
  const showsMark = forecast.hours.some(({ time }) => time === marked);
  const rows = useMemo(() => {
    const leftOut = showsMark ? hidden.filter((card) => card !== 'hours') : hidden;
    return homeRows(shownCards(order, leftOut), week);
  }, [order, hidden, showsMark, week]);

  const markedRow = showsMark ? rows.findIndex(({ kind }) => kind === 'hours') : -1;
  const revealMark = useCallback(() => {
    if (!painted || marked === null) return;
    if (markedRow < 0) list.current?.scrollToTop({ animated: false });
    else void list.current?.scrollToIndex({ index: markedRow, viewPosition: 1, animated: false });
  }, [painted, marked, markedRow]);
  useEffect(revealMark, [revealMark]);

  const card: CardProps = { place, forecast, reader, highlighter, detail };
  const note = marked !== null && (
    <MarkNote words={markWords(marked, showsMark, reader)} onDismiss={unmark} />
  );

  function renderRow({ item: row, index }: { item: HomeRow; index: number }): ReactElement {
    if (row.kind === 'day') return <DayRow {...card} line={row.line} columns={columns} />;
    if (row.kind === 'freshness') {
      return (
        <View style={styles.freshness}>
          <Freshness place={place} />
        </View>
      );
    }
    const spacing = index > 0 && rows[index - 1]?.kind !== 'freshness' && styles.apart;
    if (row.kind === 'hours') {
      return (
        // The strip learns its height only after the page's list has drawn.
        <View style={spacing} onLayout={revealMark}>
          <HoursCard {...card} marked={marked} />
          {showsMark && note}
        </View>
      );
    }
    const Card = PLAIN_CARDS[row.kind];
    return (
      <View style={spacing}>
        <Card {...card} />
      </View>
    );
  }

  return (
    <RailList
      // Rows that only moved would keep their old order for a keyboard and a screen reader.
      key={`${order} ${hidden}`}
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (row.kind === 'day' ? row.line.day.date : row.kind)}
      getItemType={(row) => row.kind}
      ListHeaderComponent={
        <>
          <HazardBanners place={place} />
          {!showsMark && note}
        </>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <Notice
            icon="visibility-off"
            title="All cards are hidden"
            detail="Official alerts still show here, and your notifications still arrive."
            action={{ label: 'Choose cards', onPress: () => router.push('/home-options') }}
          />
        </View>
      }
      refreshControl={refreshControl}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  apart: { paddingTop: SPACE.section },
  freshness: { alignItems: 'center' },
  empty: { paddingTop: '20%' },
});
