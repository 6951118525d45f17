import type { CustomAlert } from '@/core/alerts/schema';
import type { Install, Standing } from '@/core/install';
import { DAY } from '@/core/time/durations';

import { sampleReceipt } from './localStore';
import { anInstall, MORNING } from './samples';
import { SimulatedPhone } from './simulatedPhone';
import { startStack, type Stack, type StackOptions } from './stack';

/** A phone whose saves also wait for what the server does about them. */
class PatientPhone extends SimulatedPhone {
  constructor(
    private readonly stack: Stack,
    state: Install,
  ) {
    super(`${stack.url}/api`, state);
  }

  override async save(changes?: Partial<Install>): Promise<Standing> {
    const standing = await super.save(changes);
    await this.stack.server.engine.settled();
    return standing;
  }

  editAlert(changes: Partial<CustomAlert>, index = 0): Promise<Standing> {
    return this.save({
      alerts: this.state.alerts.map((alert, at) =>
        at === index ? { ...alert, ...changes } : alert,
      ),
    });
  }

  async states(): Promise<string[]> {
    return (await this.standing()).alerts.map(({ state }) => state);
  }
}

/** The real server over HTTP and a SQLite file, on a clock that moves only when told to. */
export interface Rehearsal extends Stack {
  skip(ms: number): void;
  /** Moves the clock on and runs both checks. */
  checkAfter(ms: number): Promise<void>;
  /** Registers a phone, by default on the advanced tier. */
  join(given: Partial<Install>): Promise<PatientPhone>;
}

export async function startRehearsal(
  options: StackOptions & { at?: number } = {},
): Promise<Rehearsal> {
  let time = options.at ?? options.recording?.at ?? MORNING;
  const stack = await startStack({ now: () => time, patience: { backoffMs: 1 }, ...options });
  return Object.assign(stack, {
    skip: (ms: number) => void (time += ms),
    checkAfter(ms: number) {
      time += ms;
      return stack.runChecks();
    },
    async join(given: Partial<Install>) {
      const receipt = sampleReceipt('advanced-yearly', time + 365 * DAY);
      const phone = new PatientPhone(stack, anInstall({ revision: 0, receipt, ...given }));
      await phone.save();
      return phone;
    },
  });
}
