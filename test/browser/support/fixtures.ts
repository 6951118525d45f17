import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

import { storeInBrowser } from '@/dev/browser';
import { MORNING } from '@/dev/samples';
import { startStack, type Stack, type StackOptions } from '@/dev/stack';
import type { Given } from '@/dev/storedState';

import { WEB_ROOT } from './buildApp';

interface Fixtures {
  /** The time at which the test starts, unless `stackOptions` has a recording. */
  startsAt: number;
  stackOptions: StackOptions;
  /** Stand-ins and a real alert server, for this test alone. */
  stack: Stack;
  /** Opens the app with `given` stored. A reload keeps what the app has stored since. */
  open(path: string, given?: Given & { textScale?: number }): Promise<void>;
}

export const test = base.extend<Fixtures>({
  startsAt: [MORNING, { option: true }],
  stackOptions: [{}, { option: true }],

  async stack({ startsAt, stackOptions }, provide) {
    const offset = (stackOptions.recording?.at ?? startsAt) - Date.now();
    const stack = await startStack({
      web: { root: WEB_ROOT },
      now: () => Date.now() + offset,
      patience: { backoffMs: 1 },
      ...stackOptions,
    });
    await provide(stack);
    await stack.close();
  },

  async open({ page, stack }, provide) {
    const complaints: string[] = [];
    page.on('pageerror', (error) => complaints.push(String(error)));
    page.on('console', (message) => {
      // The browser itself logs each request that a test makes fail.
      if (
        ['error', 'warning'].includes(message.type()) &&
        !message.text().startsWith('Failed to load resource')
      ) {
        complaints.push(message.text());
      }
    });

    await provide(async (path, { textScale, ...given } = {}) => {
      if (textScale) {
        const session = await page.context().newCDPSession(page);
        await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
      }
      await storeInBrowser(page, stack, given);
      await page.goto(stack.url + path);
    });
    expect(complaints, 'the console stays clean').toEqual([]);
  },
});

/** What the app has stored under a record's name. */
export function stored(page: Page, name: string) {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? '{}').data,
    `fairbell.${name}`,
  );
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
}

export { expect };
