import { rounded } from '@/core/numbers';
import type { Position } from '@/core/places';
import { HOUR, startOfHour } from '@/core/time/durations';

import { usualHour, withScenario, type Scenario } from './climate';
import type { GivenHour } from './conditions';
import type { Fault } from './faults';
import type { Site } from './geography';
import type { Issue } from './gridBody';
import { sampleWarning, type AlertFeature, type WarningDetails } from './warnings';

export const BOULDER: Position = { lat: 40.015, lon: -105.2705 };

/** The weather that the stand-in serves, which tests and the control page change. */
export class SampleWeather {
  scenario: Scenario = 'usual';
  /** The alerts feed. */
  alerts: AlertFeature[] = [];
  /** How long before now the forecast claims to have been issued. */
  ageMs = 0;
  fault: { answer: Fault; paths: RegExp } | null = null;
  /** The path of every request so far. */
  requests: string[] = [];
  /** Where a phone last asked about. */
  lastPosition = BOULDER;
  released = Promise.resolve();

  private warningsIssued = 0;
  private readonly startedAt: number;
  private scenarioAt = 0;
  private everyHour: Partial<GivenHour> = {};
  private readonly givenHours = new Map<number, Partial<GivenHour>>();

  constructor(readonly now: () => number) {
    this.startedAt = now();
  }

  /** Also drops any hours that were set. */
  pickScenario(scenario: Scenario): void {
    this.scenario = scenario;
    this.scenarioAt = startOfHour(this.now());
    this.setEveryHour({});
  }

  /** Gives all hours these values, and drops any that were set one by one. */
  setEveryHour(values: Partial<GivenHour>): void {
    this.everyHour = values;
    this.givenHours.clear();
  }

  /** Sets `count` hours everywhere, starting `inHours` after the hour in progress. */
  setHours(inHours: number, values: Partial<GivenHour>, count = 1): void {
    for (let index = 0; index < count; index++) {
      const time = startOfHour(this.now()) + (inHours + index) * HOUR;
      this.givenHours.set(time, { ...this.givenHours.get(time), ...values });
    }
  }

  /** Fails the requests whose path matches, until called with null. */
  fail(answer: Fault | null, paths = /./): void {
    this.fault = answer && { answer, paths };
  }

  /** Keeps every answer waiting until the returned function is called. */
  hold(): () => void {
    let release = (): void => {};
    this.released = new Promise((resolve) => (release = resolve));
    return release;
  }

  /** Adds a new Tornado Warning to the feed, or whatever `details` make of it. */
  issueWarning(at = this.lastPosition, details: WarningDetails = {}): AlertFeature {
    const warning = sampleWarning(at, this.now(), { number: ++this.warningsIssued, ...details });
    this.alerts.push(warning);
    return warning;
  }

  issueFor(site: Site): Issue {
    const hourAt = (time: number): GivenHour => {
      const hour = withScenario(
        usualHour(site, time, this.startedAt),
        this.scenario,
        (time - this.scenarioAt) / HOUR,
      );
      return {
        tempF: rounded(hour.tempF),
        windMph: rounded(hour.windMph),
        precipPct: rounded(hour.precipPct),
        humidityPct: rounded(hour.humidityPct),
        skyPct: rounded(hour.skyPct),
        visibilityMi: rounded(hour.visibilityMi, 2),
        ...this.everyHour,
        ...this.givenHours.get(time),
      };
    };
    return { site, now: this.now(), issuedAt: this.now() - this.ageMs, hourAt };
  }
}
