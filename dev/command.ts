import { Failure, FAILURE_WORDS } from '@/core/failure';

/** Runs a command-line script, and ends a failed one with a line instead of a stack. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error instanceof Failure ? FAILURE_WORDS[error.kind] : error.message);
    process.exit(1);
  });
}
