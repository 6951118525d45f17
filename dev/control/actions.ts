import type { LocalPush } from '@/dev/localPush';
import { SAMPLE_PLANS, STORE_MOODS, type LocalStore } from '@/dev/localStore';
import type { RadarFault, SampleRadar } from '@/dev/radar/sampleRadar';
import { SCENARIOS, type Scenario } from '@/dev/weather/climate';
import { FAULTS } from '@/dev/weather/faults';
import type { SampleWeather } from '@/dev/weather/sampleWeather';

export interface Controlled {
  weather: SampleWeather;
  radar: SampleRadar;
  store: LocalStore;
  push: LocalPush;
  /** Runs the server's two checks, and waits for their pushes. */
  runChecks(): Promise<void>;
}

export interface Action {
  label: string;
  /** Whether it describes how things are now. */
  current?: boolean;
  run(): unknown;
}

const FAULT_LABELS = {
  500: 'Error 500',
  404: 'Not found',
  429: 'Too many requests',
  403: 'Access denied',
  cutOff: 'Cut off',
  hang: 'Hang',
};

const RADAR_FAULTS: [string, RadarFault | null][] = [
  ['Radar working', null],
  ['Frame list fails', 'frames'],
  ['Tiles fail', 'tiles'],
];

/** The control page's buttons, by heading. */
export function actionsOf({
  weather,
  radar,
  store,
  runChecks,
}: Controlled): Record<string, Action[]> {
  return {
    Server: [{ label: 'Run the checks now', run: runChecks }],
    Scenario: (Object.keys(SCENARIOS) as Scenario[]).map((scenario) => ({
      label: scenario,
      current: weather.scenario === scenario,
      run() {
        weather.pickScenario(scenario);
        void runChecks();
      },
    })),
    'Official alerts': [
      {
        label: 'Issue a Tornado Warning',
        run() {
          weather.issueWarning();
          void runChecks();
        },
      },
      { label: 'Clear warnings', run: () => (weather.alerts = []) },
    ],
    'Weather service': [
      { label: 'Working', current: !weather.fault, run: () => weather.fail(null) },
      ...Object.entries(FAULTS).map(([name, fault]) => ({
        label: FAULT_LABELS[name as keyof typeof FAULTS],
        current: weather.fault?.answer === fault,
        run: () => weather.fail(fault),
      })),
    ],
    'Radar service': RADAR_FAULTS.map(([label, fault]) => ({
      label,
      current: radar.fault === fault,
      run: () => (radar.fault = fault),
    })),
    Plan: [
      ...SAMPLE_PLANS.map(({ id, tier, period }) => ({
        label: `Grant ${tier} ${period}`,
        current: store.entitlement?.planId === id,
        run: () => store.grant(id),
      })),
      { label: 'Expire the plan', run: () => store.expire() },
    ],
    'The store': STORE_MOODS.map((mood) => ({
      label: mood,
      current: store.mood === mood,
      run: () => (store.mood = mood),
    })),
  };
}
