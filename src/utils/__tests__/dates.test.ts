import { dateOf, datesEnding, daysBetween, shiftDate } from '../dates';

test('a day is the local one, not the UTC one', () => {
    expect(dateOf(Date.parse('2026-06-30T23:30:00Z'))).toBe('2026-07-01');
});

test.each([
    ['2027-03-27', '2027-03-28', '2027-03-29'],
    ['2026-10-24', '2026-10-25', '2026-10-26'],
    ['2028-02-28', '2028-02-29', '2028-03-01'],
])('days run %s, %s, %s whatever their length', (first, second, third) => {
    expect(datesEnding(third, 3)).toEqual([first, second, third]);
    expect(shiftDate(first, 2)).toBe(third);
    expect(daysBetween(first, third)).toBe(2);
});
