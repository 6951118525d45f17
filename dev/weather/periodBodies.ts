import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import { HOUR, startOfHour } from '@/core/time/durations';
import { weekday } from '@/core/time/words';
import { hourOfDay, localDate } from '@/core/time/zone';

import { conditionOf, type GivenHour } from './conditions';
import { celsius, dewPointF, utcStamp, type Issue } from './gridBody';

const HOURLY_PERIODS = 156;
const HALF_DAYS = 14;

function isDaytime(time: number, { site }: Issue): boolean {
  const hour = hourOfDay(time, site.timeZone);
  return hour >= 6 && hour < 18;
}

function period(
  issue: Issue,
  start: number,
  end: number,
  hour: GivenHour,
): Record<string, unknown> {
  const local = (time: number): string => moment.tz(time, issue.site.timeZone).format();
  return {
    name: '',
    startTime: local(start),
    endTime: local(end),
    isDaytime: isDaytime(start, issue),
    temperature: hour.tempF,
    temperatureUnit: 'F',
    probabilityOfPrecipitation: { unitCode: 'wmoUnit:percent', value: hour.precipPct },
    dewpoint: { unitCode: 'wmoUnit:degC', value: celsius(dewPointF(hour)) },
    relativeHumidity: { unitCode: 'wmoUnit:percent', value: hour.humidityPct },
    windSpeed: hour.windMph === null ? null : `${hour.windMph} mph`,
    windDirection: 'WSW',
    shortForecast: conditionOf(hour, isDaytime(start, issue)).words,
    detailedForecast: '',
  };
}

function body({ issuedAt, now }: Issue, periods: object[]): object {
  const numbered = periods.map((each, index) => ({ number: index + 1, ...each }));
  return {
    type: 'Feature',
    properties: {
      units: 'us',
      generatedAt: utcStamp(now),
      updateTime: utcStamp(issuedAt),
      periods: numbered,
    },
  };
}

export function hourlyBody(issue: Issue): object {
  const times = Array.from(
    { length: HOURLY_PERIODS },
    (_, index) => startOfHour(issue.now) + index * HOUR,
  );
  return body(
    issue,
    times.map((time) => period(issue, time, time + HOUR, issue.hourAt(time))),
  );
}

function halfDayName(start: number, issue: Issue): string {
  const zone = issue.site.timeZone;
  const date = localDate(start, zone);
  if (date !== localDate(issue.now, zone))
    return `${weekday(date)}${isDaytime(start, issue) ? '' : ' Night'}`;
  if (isDaytime(start, issue)) return 'Today';
  return hourOfDay(start, zone) < 6 ? 'Overnight' : 'Tonight';
}

export function dailyBody(issue: Issue): object {
  const periods: object[] = [];
  for (let end = startOfHour(issue.now); periods.length < HALF_DAYS;) {
    const start = end;
    const byDay = isDaytime(start, issue);
    const hours: GivenHour[] = [];
    for (; isDaytime(end, issue) === byDay; end += HOUR) hours.push(issue.hourAt(end));

    const wettest = hours.reduce((most, hour) =>
      (hour.precipPct ?? 0) > (most.precipPct ?? 0) ? hour : most,
    );
    const temps = hours.flatMap((hour) => hour.tempF ?? []);
    const tempF = temps.length ? (byDay ? Math.max : Math.min)(...temps) : null;
    const half = period(issue, start, end, { ...wettest, tempF });
    const wind = Math.max(...hours.map((hour) => hour.windMph ?? 0));
    const detailedForecast = `${String(half.shortForecast).replace(/(?<= )\w+/g, (word) => word.toLowerCase())}, with a ${byDay ? 'high near' : 'low around'} ${tempF}. West wind up to ${wind} mph.`;
    periods.push({ ...half, name: halfDayName(start, issue), detailedForecast });
  }
  return body(issue, periods);
}
