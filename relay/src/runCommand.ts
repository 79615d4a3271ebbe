import { describeError } from './describeError';

/** Runs an entry point. A failure prints its message without a stack and sets exit code 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch(error => {
    console.error(describeError(error));
    process.exitCode = 1;
  });
}
