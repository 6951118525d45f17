import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { HazardBanners } from '@/components/hazards/HazardBanners';
import { RailList } from '@/components/ui/RailList';
import { Section } from '@/components/ui/Section';
import { Spread } from '@/components/ui/Spread';
import { useTheme } from '@/components/ui/theme';
import { WordButton } from '@/components/ui/WordButton';
import { Words } from '@/components/ui/Words';
import { Freshness } from '@/components/weather/Freshness';
import { usePullToRefresh } from '@/components/weather/usePullToRefresh';
import { useReader } from '@/contexts/clock';
import { useHighlighter } from '@/contexts/highlights';
import { useOutdoorWeek } from '@/contexts/outdoor';
import type { Forecast } from '@/core/forecast/schema';
import { adviceFor, bestDayWords, daySummary, nowSummary } from '@/core/outdoor/advice';
import type { OutdoorHour } from '@/core/outdoor/bestWindow';
import { timelineOf, type TimelineRow } from '@/core/outdoor/timeline';
import type { Place } from '@/core/places';
import { joined } from '@/core/text';
import { weekday, zoneName } from '@/core/time/words';
import type { LocalDate } from '@/core/time/zone';

import { DayChart } from './DayChart';
import { HourRow } from './HourRow';
import { SunRow } from './SunRow';
import { SunTimes } from './SunTimes';
import { Verdict } from './Verdict';
import { WEEK_STRIP_HEIGHT, WeekStrip } from './WeekStrip';

export function OutdoorDayView({
  place,
  forecast,
}: {
  place: Place;
  forecast: Forecast;
}): ReactNode {
  const { colors } = useTheme();
  const reader = useReader(forecast.timeZone);
  const { clock, now, units } = reader;
  const highlighter = useHighlighter(place, forecast);
  const refreshControl = usePullToRefresh(place);
  const animated = !useReducedMotion();
  const list = useRef<FlashListRef<TimelineRow>>(null);

  const [date, setDate] = useState<LocalDate>();
  const [openTime, setOpenTime] = useState<number>();
  const [stripTop, setStripTop] = useState(Infinity);
  const [pinned, setPinned] = useState(false);

  const week = useOutdoorWeek(place, forecast);
  const day = week.days.find((each) => each.date === date) ?? week.days[0];
  const isToday = day === week.days[0];
  const rows = useMemo(() => timelineOf(week, day, now), [week, day, now]);
  const zone = zoneName(day.sun.sunrise ?? now, clock);

  function chooseDay(next: LocalDate): void {
    setDate(next);
    if (pinned) list.current?.scrollToTop({ animated: false });
  }

  function goToHour({ time }: OutdoorHour): void {
    const index = rows.findIndex((row) => row.kind === 'hour' && row.time >= time);
    if (index < 0) return;
    setOpenTime(rows[index]?.time);
    void list.current?.scrollToIndex({ index, animated, viewOffset: -WEEK_STRIP_HEIGHT });
  }

  function renderRow({ item: row }: { item: TimelineRow }): ReactElement {
    if (row.kind === 'nextDay') {
      return (
        <View style={styles.nextDay}>
          <Section caption={`Tomorrow, ${weekday(row.date)}`} />
        </View>
      );
    }
    if (row.kind !== 'hour')
      return <SunRow kind={row.kind} time={row.time} twilight={row.twilight} clock={clock} />;
    const open = row.time === openTime;
    return (
      <HourRow
        hour={row.hour}
        isBest={row.isBest}
        open={open}
        reader={reader}
        highlighter={highlighter}
        onPress={() => setOpenTime(open ? undefined : row.time)}
      />
    );
  }

  const strip = <WeekStrip week={week} chosen={day} onChoose={chooseDay} />;
  const header = (
    <>
      <View onLayout={({ nativeEvent }) => setStripTop(nativeEvent.layout.height)}>
        <HazardBanners place={place} />
        <SunTimes sun={day.sun} isToday={isToday} clock={clock} />
        <Verdict
          summary={isToday ? nowSummary(week) : daySummary(day, units)}
          advice={adviceFor(week, day, clock)}
        />
      </View>
      <View style={styles.stripRoom}>{!pinned && strip}</View>
      <Words size="caption" tone="muted" center style={styles.bestDay}>
        {bestDayWords(week)}
      </Words>
      <DayChart day={day} clock={clock} onPick={goToHour} />
      <Spread>
        <Freshness place={place} />
        <WordButton
          label="My hours"
          size="caption"
          icon="schedule"
          onPress={() => router.push('/my-hours')}
        />
      </Spread>
      <Section caption={joined(['Hour by hour', zone], ', in ')} aside="UV is estimated" />
    </>
  );

  return (
    <View style={styles.fill}>
      {pinned && <View style={[styles.pinned, { backgroundColor: colors.paper }]}>{strip}</View>}
      <RailList
        ref={list}
        data={rows}
        renderItem={renderRow}
        // Keyed by position, so that another day's rows stay in order for the keyboard.
        keyExtractor={(_row, index) => String(index)}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Words tone="muted" style={styles.nextDay}>
            The hourly forecast doesn’t reach this day yet.
          </Words>
        }
        refreshControl={refreshControl}
        onScroll={({ nativeEvent }) => setPinned(nativeEvent.contentOffset.y > stripTop)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stripRoom: { height: WEEK_STRIP_HEIGHT },
  pinned: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 2 },
  bestDay: { marginBottom: 16 },
  nextDay: { paddingTop: 16 },
});
