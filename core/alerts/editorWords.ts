import type { Field, Series } from '@/core/forecast/fields';

import type { AlertForm, AlertTerms } from './form';
import { quietMinutes } from './quietHours';
import type { CustomAlert } from './schema';
import { noDataWords } from './status';
import { ALERT_KINDS, USUAL_WINDOW, type AlertType } from './types';

export const READ_ONLY = 'Read-only on your plan';

const FIELD_NOTES: Partial<Record<Field, string>> = {
  uv: 'UV is estimated from the sun’s height and the forecast cloud.',
  windMph: 'Sustained wind, not gusts.',
};

const SAME_QUESTION = ['type', 'locationId', 'threshold', 'windowHours'] as const;

export function thresholdNote(type: AlertType): string | null {
  return FIELD_NOTES[ALERT_KINDS[type].field] ?? null;
}

/** Why no alert of this type could fire for a place. */
export function placeWarning(
  type: AlertType,
  series: Series | null,
  active: boolean,
): string | null {
  if (!active) return `${READ_ONLY}, so its alerts are suspended.`;
  const lacksData = series !== null && Array.from(series.values).every(Number.isNaN);
  return lacksData ? `${noDataWords(type)}, so this can’t alert for now.` : null;
}

export function windowNote({ type, windowHours }: AlertForm): string | null {
  if (windowHours <= USUAL_WINDOW) return null;
  const spells = type === 'tempBelow' ? 'cold nights' : 'such days';
  return `At ${windowHours} h, several ${spells} in a row are one alert. Choose ${USUAL_WINDOW} h to hear about each.`;
}

export function quietWarning(form: AlertForm): string | null {
  if (quietMinutes(form) <= form.windowHours * 60) return null;
  return `Quiet hours are longer than the ${form.windowHours} h look-ahead, so weather could come and go without an alert.`;
}

/** Why a saved alert sends nothing, whatever its terms. */
export function silenceWarning(saved: CustomAlert, active: boolean): string | null {
  if (!active) return 'This alert is suspended on your plan.';
  return saved.enabled ? null : 'This alert is off. Switch it on in the list.';
}

export function twinWarning(terms: AlertTerms, others: readonly CustomAlert[]): string | null {
  const hasTwin = others.some((other) => SAME_QUESTION.every((key) => other[key] === terms[key]));
  return hasTwin ? 'You already have an alert like this.' : null;
}
