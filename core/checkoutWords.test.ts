import { buyLabel } from './checkoutWords';
import type { Plan } from './plans';

const plan: Plan = { id: 'basic-yearly', tier: 'basic', period: 'yearly', price: '7,99 €' };

test('the button names the store’s own price, and does not sell the current plan', () => {
  expect(buyLabel(plan, undefined)).toBe('Get Basic, 7,99 € a year');
  expect(buyLabel(plan, plan)).toBe('This is your plan');
  expect(buyLabel(undefined, undefined)).toBe('Loading prices…');
});
