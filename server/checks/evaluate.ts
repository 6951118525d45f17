import { findingFor, type Finding } from '@/core/alerts/match';
import { crossingFor } from '@/core/alerts/outlook';
import { isQuiet, nextQuietEnd } from '@/core/alerts/quietHours';
import { changeFor, hasLostHours, missedAnHour, wasClearSince } from '@/core/alerts/states';
import { ALERT_KINDS } from '@/core/alerts/types';
import { alertTitle, pushBody } from '@/core/alerts/words';
import type { Series } from '@/core/forecast/fields';
import type { Store } from '@/server/store';
import type { Watch } from '@/server/store/alerts';

import type { CellWeather } from './cellForecasts';

function trigger(store: Store, watch: Watch, series: Series, now: number): void {
  const alert = store.alerts.details(watch);
  const recipient = store.recipients.find(alert.place);
  const crossing = crossingFor(watch, series, now);
  if (!recipient || !crossing || isQuiet(alert, now, recipient.clock.phoneZone)) return;

  const { units, clock } = recipient;
  const event = store.events.add({
    install: watch.install,
    kind: 'custom',
    refId: alert.id,
    locationId: recipient.locationId,
    title: alertTitle(watch, units),
    body: pushBody(watch, crossing, recipient.name, { units, clock, now }),
    sentAt: now,
    hour: crossing.spell.start,
    usefulUntil: (crossing.later ?? crossing.spell).end,
    message: null,
  });
  store.alerts.trigger(watch, event, now);
}

function announcedBy(store: Store, watch: Watch): { start: number; end: number } | undefined {
  const { event } = store.alerts.details(watch);
  return event === null ? undefined : store.events.announced(event);
}

function rearm(store: Store, watch: Watch, series: Series, now: number): void {
  const announced = announcedBy(store, watch);
  if (!announced || !hasLostHours(watch, announced, series, now)) store.alerts.rearm(watch);
}

/** An outage may have taken the very checks that would have re-armed it for the next spell. */
function catchUp(store: Store, watch: Watch, weather: CellWeather, now: number): void {
  const series = seriesFor(watch, weather);
  const since = Math.max(weather.previousCheckAt, announcedBy(store, watch)?.end ?? now);
  if (!wasClearSince(watch, series, since, now)) return;
  store.alerts.rearm(watch);
  trigger(store, watch, series, now);
}

export function seriesFor(watch: Watch, { forecast }: CellWeather): Series {
  return forecast.series[ALERT_KINDS[watch.type].field];
}

export function applyFinding(
  store: Store,
  watch: Watch,
  finding: Finding,
  weather: CellWeather,
  now: number,
): void {
  const change = changeFor(watch.state, finding, weather.current);
  if (change === 'trigger') trigger(store, watch, seriesFor(watch, weather), now);
  if (change === 'rearm') rearm(store, watch, seriesFor(watch, weather), now);
  const stillMatches = watch.state === 'triggered' && finding === 'match';
  if (stillMatches && weather.current && missedAnHour(weather.previousCheckAt, now))
    catchUp(store, watch, weather, now);
}

/**
 * Evaluates every alert in a cell. Call it in a transaction: the alerts are read only now, after
 * the fetch, so an edit made meanwhile is what gets judged.
 */
export function evaluateCell(store: Store, weather: CellWeather, now: number): void {
  for (const watch of store.alerts.watchesIn(weather.cell)) {
    applyFinding(store, watch, findingFor(watch, seriesFor(watch, weather), now), weather, now);
  }
  store.checks.recordCell(weather.cell, weather);
}

/** Books the next look between checks for the cell's alerts that have just had theirs. */
export function bookNextLooks(
  store: Store,
  cell: string,
  now: number,
  retryAt: number | null,
): void {
  for (const alert of store.alerts.dueIn(cell, now)) {
    const quietEnd = nextQuietEnd(alert, now, alert.phoneZone);
    store.alerts.setDue(
      alert,
      retryAt === null ? quietEnd : Math.min(retryAt, quietEnd ?? retryAt),
    );
  }
}
