export const FAILURE_WORDS = {
  outsideCoverage: 'Forecasts are available for US locations only.',
  noForecast: 'No forecast for this place.',
  offline: 'You’re offline.',
  sourceDown: 'The National Weather Service isn’t answering.',
} as const;

export type FailureKind = keyof typeof FAILURE_WORDS;

/** A failure of an outside service, named for what the user can do about it. */
export class Failure extends Error {
  constructor(readonly kind: FailureKind) {
    super(kind);
    this.name = 'Failure';
  }
}

export function failureKind(error: unknown): FailureKind {
  return error instanceof Failure ? error.kind : 'sourceDown';
}
