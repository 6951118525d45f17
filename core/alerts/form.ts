import { numeral } from '@/core/numbers';
import type { Units } from '@/core/units';

import { NO_QUIET_HOURS, type QuietHours } from './quietHours';
import { SAME_QUIET_TIMES } from './schema';
import {
  readThreshold,
  shownThreshold,
  suggestedThreshold,
  type TypedThreshold,
} from './threshold';
import { USUAL_WINDOW, type AlertType, type Limit, type Rule } from './types';

/** What the Editor sets. */
export interface AlertTerms extends Rule, QuietHours {
  locationId: string;
}

/** The same while it is being edited, with the threshold as typed. */
export interface AlertForm extends Omit<AlertTerms, 'threshold'> {
  text: string;
}

export function suggestedTerms(type: AlertType, locationId: string, units: Units): AlertTerms {
  const threshold = suggestedThreshold(type, units);
  return { type, locationId, threshold, windowHours: USUAL_WINDOW, ...NO_QUIET_HOURS };
}

export function thresholdText(limit: Limit, units: Units): string {
  return numeral(shownThreshold(limit, units), 2);
}

export function formOf(terms: AlertTerms, units: Units): AlertForm {
  const { type, locationId, windowHours, quietStart, quietEnd } = terms;
  return { type, locationId, windowHours, quietStart, quietEnd, text: thresholdText(terms, units) };
}

/** Another type starts from its suggestion, and the opening type gets its own number back. */
export function withType(
  form: AlertForm,
  type: AlertType,
  opening: Limit,
  units: Units,
): AlertForm {
  if (type === form.type) return form;
  const threshold = type === opening.type ? opening.threshold : suggestedThreshold(type, units);
  return { ...form, type, text: thresholdText({ type, threshold }, units) };
}

/** Untouched text keeps the stored threshold, which it may show only rounded. */
export function thresholdOf(
  { type, text }: AlertForm,
  opening: Limit,
  units: Units,
): TypedThreshold {
  const untouched = type === opening.type && text.trim() === thresholdText(opening, units);
  return untouched ? { threshold: opening.threshold } : readThreshold(text, type, units);
}

export function quietFault({ quietStart, quietEnd }: QuietHours): string | null {
  return quietStart !== null && quietStart === quietEnd ? SAME_QUIET_TIMES : null;
}
