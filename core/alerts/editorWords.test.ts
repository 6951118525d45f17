import { CANONICAL_UNITS } from '@/core/units';
import { anAlert, aPlace } from '@/dev/samples';

import {
  placeWarning,
  quietWarning,
  silenceWarning,
  thresholdNote,
  twinWarning,
  windowNote,
} from './editorWords';
import { formOf } from './form';

const alert = anAlert(aPlace());
const form = formOf(alert, CANONICAL_UNITS);

test('UV is called an estimate', () => {
  expect(thresholdNote('uvAbove')).toMatch(/estimated/);
  expect(thresholdNote('tempBelow')).toBeNull();
});

test('a long window is said to merge cold nights', () => {
  expect(windowNote(form)).toBeNull();
  expect(windowNote({ ...form, windowHours: 24 })).toMatch(/^At 24 h, several cold nights/);
});

test('quiet hours get a warning only when longer than the window', () => {
  expect(quietWarning({ ...form, quietStart: '20:00', quietEnd: '08:00' })).toBeNull();
  expect(quietWarning({ ...form, quietStart: '20:00', quietEnd: '08:05' })).toMatch(/12 h/);
});

test('a place lacks data only once its forecast is in and holds no value', () => {
  const warning = (values: number[] | null) =>
    placeWarning('visibilityBelow', values && { start: 0, values }, true);
  expect(warning([NaN, NaN])).toMatch(/^No visibility data for this place/);
  expect(warning([NaN, 10])).toBeNull();
  expect(warning(null)).toBeNull();
  expect(placeWarning('tempBelow', null, false)).toMatch(/^Read-only/);
});

test('being suspended is said before being off', () => {
  const off = { ...alert, enabled: false };
  expect(silenceWarning(alert, true)).toBeNull();
  expect(silenceWarning(off, true)).toMatch(/is off/);
  expect(silenceWarning(off, false)).toMatch(/suspended/);
});

test('the same terms on the same place are a twin', () => {
  expect(twinWarning(alert, [alert])).toMatch(/already have/);
  expect(twinWarning(alert, [anAlert(aPlace()), { ...alert, threshold: 32 }])).toBeNull();
});
