import { parseArgs } from 'node:util';

import { scoreHour } from '@/core/outdoor/score';
import { toIso } from '@/core/time/durations';
import { runCommand } from '@/dev/command';

import { openRecording } from './recording';
import { workOut } from './workOut';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { at: { type: 'string' } },
    allowPositionals: true,
  });
  if (!positionals[0]) throw new Error('Usage: npm run -s replay -- DIR [--at ISO]');
  const { forecast, week } = await workOut(openRecording(positionals[0], values.at));

  const hours = forecast.hours.map((hour) => {
    const score = scoreHour(hour);
    return {
      ...hour,
      time: toIso(hour.time),
      score: score?.total ?? null,
      rating: score?.rating ?? null,
    };
  });
  const days = week.days.map(({ date, sun, best }) => ({
    date,
    sunrise: toIso(sun.sunrise),
    sunset: toIso(sun.sunset),
    bestWindow: best && { start: toIso(best.start), end: toIso(best.end), rating: best.rating },
  }));
  console.log(JSON.stringify({ hours, days }, null, 2));
});
