/** Short ways to write raw samples. Times are UTC: "10 06:30" is in November 2026, and "10-31 23:50" names a month. */

export function at(time) {
    const [date, clock] = time.split(' ');
    return Date.parse(`2026-${date.includes('-') ? date : `11-${date}`}T${clock}Z`);
}

const span = (start, end) => ({ source: 'watch', start: at(start), end: at(end) });

export const sleep = (start, end, stage = 'asleep', rest = {}) => ({ ...span(start, end), stage, ...rest });
export const hrv = (time, value, rest = {}) => ({ ...span(time, time), metric: 'sdnn', value, ...rest });
export const restingHr = (start, end, value, rest = {}) => ({ ...span(start, end), value, ...rest });
export const workout = (id, start, end, rest = {}) => ({ ...span(start, end), id, type: 'football', ...rest });

export function manualSession(rest = {}) {
    const entry = { date: '2026-11-10', type: 'strength', minutes: 30, rpe: 6 };
    return { id: 'by-hand', source: 'manual', endedAt: at('10 17:30'), ...entry, ...rest };
}
