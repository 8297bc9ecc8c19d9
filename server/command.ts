/** Runs a command-line program, so that a failure is one line and a failing exit code. */
import { describeFault } from './db/faults';

export function runCommand(command: () => Promise<unknown>): void {
    command().catch((error: unknown) => {
        console.error(describeFault(error));
        process.exit(1);
    });
}
