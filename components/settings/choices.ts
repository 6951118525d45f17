import type { Choice } from '@/components/ui/Choices';
import type { Preferences } from '@/core/preferences';

export const CLOCK_CHOICES: Choice<Preferences['clock']>[] = [
  { value: 'system', label: 'System', note: 'As your phone is set' },
  { value: '12', label: '12-hour', note: '3:00 PM' },
  { value: '24', label: '24-hour', note: '15:00' },
];

export const THEME_CHOICES: Choice<Preferences['theme']>[] = [
  { value: 'system', label: 'System', note: 'As your phone is set' },
  { value: 'light', label: 'Light', note: 'Black on white' },
  { value: 'dark', label: 'Dark', note: 'White on black' },
];

export const DETAIL_CHOICES: Choice<Preferences['detail']>[] = [
  {
    value: 'compact',
    label: 'Compact',
    note: 'Sky, temperature, precipitation chance and anything that matches your alerts',
  },
  { value: 'full', label: 'Full', note: 'Adds wind, humidity, estimated UV and visibility' },
];
