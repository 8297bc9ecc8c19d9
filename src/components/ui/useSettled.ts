/** Keeps the second half of a double tap from landing on whatever the first half brought up. */
import { useEffect, useState } from 'react';

export const DOUBLE_TAP_MS = 350;

/** False for a moment after the component mounts. */
export function useSettled(): boolean {
    const [settled, setSettled] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);
    return settled;
}
