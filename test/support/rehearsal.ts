import { startRehearsal, type Rehearsal } from '@/dev/rehearsal';
import { MILD } from '@/dev/samples';

/** Gives each test of the file a rehearsal in mild weather. */
export function eachWithRehearsal(
  take: (rehearsal: Rehearsal) => void,
  options?: Parameters<typeof startRehearsal>[0],
) {
  let rehearsal: Rehearsal;
  beforeEach(async () => {
    rehearsal = await startRehearsal(options);
    rehearsal.weather.setEveryHour(MILD);
    take(rehearsal);
  });
  afterEach(() => rehearsal.close());
}
