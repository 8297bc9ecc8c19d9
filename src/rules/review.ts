/** Which month's review is due, when Home announces it, and the message that is drafted from it. */
import type { Review } from '../../contract/team';
import type { LocalDate } from '../models/time';
import { monthOf, shiftDate } from '../utils/dates';

const ANNOUNCED_DAYS = 10;

/** Months are YYYY-MM. */
export const monthBefore = (month: string) => monthOf(shiftDate(`${month}-01`, -1));
export const monthAfter = (month: string) => monthOf(shiftDate(`${month}-01`, 31));
export const latestReviewMonth = (today: LocalDate) => monthBefore(monthOf(today));

export function isReviewNews(today: LocalDate, lastOpened = ''): boolean {
    return Number(today.slice(8)) <= ANNOUNCED_DAYS && lastOpened < latestReviewMonth(today);
}

export function reviewMessage({ themes }: Review, monthName: string): string {
    return [`My review for ${monthName} says:`, ...themes.map(({ text }) => `“${text}”`), 'Can we talk about it?'].join(
        '\n',
    );
}
