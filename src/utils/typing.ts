/** Reads numbers and times as people type them. Each gives undefined for text that it cannot be sure of. */
import type { ClockTime } from '../models/time';
import { clockOf } from './dates';

/** Also turns the full-width and Arabic digits that some number pads give into plain ones. */
function tidy(text: string): string {
    return text
        .normalize('NFKC')
        .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
        .replace(/[,\u066b]/g, '.')
        .trim()
        .toLowerCase();
}

/** Accepts spaces, a decimal comma, and the field's own unit after the number. */
export function readNumber(text: string, unit: RegExp): number | undefined {
    const bare = tidy(text).replace(unit, '').replace(/\s/g, '');
    return /^(\d+\.?\d*|\.\d+)$/.test(bare) ? Number(bare) : undefined;
}

/** "7:30", "7h30", "7h 5m" or "7 hours, 30 min" as minutes. */
export function readHoursAndMinutes(text: string): number | undefined {
    const [, hours, minutes] =
        /^(\d{1,2})\s*(?::|(?:h|hrs?|hours?)\.?)\s*([0-5]\d|\d(?=\s*m))\s*(?:m|mins?|minutes)?$/.exec(tidy(text)) ?? [];
    return hours ? Number(hours) * 60 + Number(minutes) : undefined;
}

/** "7", "7:30", "7.30", "0730", "7h30" or "7:30 pm". */
export function readClock(text: string): ClockTime | undefined {
    const [, hourText, minuteText = '0', half] =
        /^(\d{1,2}?)[\s:.h]*([0-5]\d)?\s*(?:([ap])\.?\s?m?\.?)?$/.exec(tidy(text).slice(0, 20)) ?? [];
    const hour = Number(hourText);
    if (!(half ? hour >= 1 && hour <= 12 : hour <= 23)) return undefined;
    return clockOf((half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + Number(minuteText));
}
