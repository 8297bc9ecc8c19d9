/** Runs what a tap asks for: a second tap is ignored until the first has finished, and a failure reaches the screen. */
import { startTransition, useCallback, useLayoutEffect, useRef, useState } from 'react';

import { errorText } from '../models/errors';
import { useToast } from './useToast';

/** A failure shows as a toast, unless `inline` says that the caller shows `problem` itself. */
export function useAction<Args extends unknown[]>(
    action: (...args: Args) => Promise<unknown>,
    { inline = false } = {},
) {
    const toast = useToast();
    const running = useRef(false);
    const [busy, setBusy] = useState(false);
    const [problem, setProblem] = useState<string>();

    const latest = useRef(action);
    useLayoutEffect(() => {
        latest.current = action;
    });

    const run = useCallback(
        async (...args: Args): Promise<void> => {
            if (running.current) return;
            running.current = true;
            // Not urgent, so that a quick action is not held up by drawing its own spinner.
            startTransition(() => setBusy(true));
            setProblem(undefined);
            try {
                await latest.current(...args);
            } catch (error) {
                if (inline) setProblem(errorText(error));
                else toast({ text: errorText(error), failure: true });
            } finally {
                running.current = false;
                setBusy(false);
            }
        },
        [inline, toast],
    );

    return { run, busy, problem };
}
