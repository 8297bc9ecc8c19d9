/** For drawing something ahead of its tap, without holding up the score. */
import { startTransition, useEffect, useState } from 'react';

/** Turns true `delayMs` after mounting, in a render that gives way to taps. */
export function useAfterLaunch(delayMs: number): boolean {
    const [after, setAfter] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => startTransition(() => setAfter(true)), delayMs);
        return () => clearTimeout(timer);
    }, [delayMs]);
    return after;
}
