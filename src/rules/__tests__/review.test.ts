import { isReviewNews, latestReviewMonth, monthAfter } from '../review';

test('months step across a year’s end and a short February', () => {
    expect(['2027-01-01', '2027-03-31'].map(latestReviewMonth)).toEqual(['2026-12', '2027-02']);
    expect(['2026-12', '2027-01', '2027-02'].map(monthAfter)).toEqual(['2027-01', '2027-02', '2027-03']);
});

test.each([
    ['2027-01-01', undefined, true],
    ['2027-01-10', '2026-11', true],
    ['2027-01-02', '2026-12', false],
    ['2027-01-11', undefined, false],
])('on %s, with %s last opened, announcing is %s', (today, opened, announced) => {
    expect(isReviewNews(today, opened)).toBe(announced);
});
