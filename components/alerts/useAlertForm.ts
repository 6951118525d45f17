import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import { usePlaces } from '@/contexts/places';
import { usePreference } from '@/contexts/preferences';
import {
  formOf,
  quietFault,
  thresholdOf,
  withType,
  type AlertForm,
  type AlertTerms,
} from '@/core/alerts/form';
import type { TypedThreshold } from '@/core/alerts/threshold';
import type { AlertType } from '@/core/alerts/types';
import type { Place } from '@/core/places';

export interface Editing {
  form: AlertForm;
  place: Place | undefined;
  typed: TypedThreshold;
  /** What Save would store. Null while a field is at fault. */
  terms: AlertTerms | null;
  changed: boolean;
  change(changes: Partial<AlertForm>): void;
  changeType(type: AlertType): void;
}

export function useAlertForm(opening: AlertTerms): Editing {
  const [units] = usePreference('units');
  const [form, setForm] = useState(() => formOf(opening, units));
  const typed = thresholdOf(form, opening, units);
  const { threshold } = typed;
  const { text: _text, ...chosen } = form;
  return {
    form,
    place: usePlaces().find(({ id }) => id === form.locationId),
    typed,
    terms: threshold === undefined || quietFault(form) ? null : { ...chosen, threshold },
    changed: !isEqual(form, formOf(opening, units)),
    change: (changes) => setForm({ ...form, ...changes }),
    changeType: (type) => setForm(withType(form, type, opening, units)),
  };
}
