import { numeral, rounded } from '@/core/numbers';
import { toCanonical, toDisplay, type Units } from '@/core/units';

import { ALERT_KINDS, alertUnit, type AlertType, type Limit } from './types';

const MOST_DECIMALS = 2;

export function isWithinBounds({ type, threshold }: Limit): boolean {
  const [low, high] = ALERT_KINDS[type].bounds;
  return threshold >= low && threshold <= high;
}

/** The bounds in the display unit, rounded inwards so that each is accepted. */
export function shownBounds(type: AlertType, units: Units): [number, number] {
  const unit = alertUnit(type, units);
  const [low, high] = ALERT_KINDS[type].bounds;
  const steps = Number.isInteger(low) ? 1 : 10;
  return [Math.ceil(toDisplay(low, unit) * steps) / steps, Math.floor(toDisplay(high, unit))];
}

/** "Enter 1–99 %". */
export function boundsMessage(type: AlertType, units: Units): string {
  const [low, high] = shownBounds(type, units);
  const range = `${numeral(low, 1)}${low < 0 ? ' to ' : '–'}${numeral(high)}`;
  return `Enter ${range} ${alertUnit(type, units).label}`.trim();
}

/** The threshold as it was typed in this unit, or to one decimal if it was typed in another. */
export function shownThreshold({ type, threshold }: Limit, units: Units): number {
  const unit = alertUnit(type, units);
  const shown = toDisplay(threshold, unit);
  const typed = rounded(shown, MOST_DECIMALS);
  return toCanonical(typed, unit) === threshold ? typed : rounded(shown, 1);
}

/** A round number in the display unit, for a new alert. */
export function suggestedThreshold(type: AlertType, units: Units): number {
  const unit = alertUnit(type, units);
  return toCanonical(Math.round(toDisplay(ALERT_KINDS[type].suggested, unit)), unit);
}

export type TypedThreshold =
  { threshold: number; fault?: never } | { threshold?: never; fault: string };

/** Reads a threshold as people type it, in the display unit, into canonical units. */
export function readThreshold(text: string, type: AlertType, units: Units): TypedThreshold {
  const unit = alertUnit(type, units);
  const plain = text
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/[−–—‐]/, '-')
    .replace(',', '.');
  const [, sign = '', digits = '', suffix = ''] = /^([+-]?)\s*([\d.]*)(.*)$/s.exec(plain) ?? [];
  const typedUnit = suffix.replace(/[\s°]/g, '');
  const fitsUnit = typedUnit === '' || typedUnit === unit.label.replace('°', '').toLowerCase();
  const threshold = digits && fitsUnit ? toCanonical(Number(sign + digits), unit) : NaN;

  if (!isWithinBounds({ type, threshold })) return { fault: boundsMessage(type, units) };
  // "1,000" could be one or a thousand.
  if (/\.\d{3}/.test(digits)) return { fault: `Use at most ${MOST_DECIMALS} decimals` };
  return { threshold };
}
