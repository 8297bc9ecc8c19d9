import { REGION_IDS, REGIONS } from '../../../contract/regions';
import { INTERVENTIONS } from '../../../contract/vocabulary';
import { openSummary, staffItemsOf } from '../staffItems';
import { ago, assessed, DATA_80, effort, steadyThen } from './coreBuilders';

const GOOD_DAY = assessed(DATA_80);
const spot = (region, more) => ({ region, since: ago(3), daysSore: 4, flagged: true, inPain: false, ...more });
const itemsFor = (...spots) => staffItemsOf(GOOD_DAY, spots, []);
const kindsOf = (items) => items.map(({ role, kind }) => `${role} ${kind}`);
const upkeepFor = (region, more) => itemsFor(spot(region, more)).find(({ kind }) => kind === 'upkeep');
const partsWhere = (test) => new Set(REGION_IDS.filter(test).map((region) => REGIONS[region].part));

test('an ordinary day is covered, even with a sore spot that is within its norm', () => {
    expect(itemsFor(spot('leftCalf', { flagged: false }))).toEqual([]);
});

test.each([
    [360, []],
    [359, ['recovery sleep']],
])('%i minutes of sleep against a usual 450 opens %j', (sleepMinutes, kinds) => {
    expect(kindsOf(staffItemsOf(assessed(steadyThen({ sleepMinutes })), [], []))).toEqual(kinds);
});

test.each([
    [300, []],
    [301, ['performance load']],
])('a week of %i after three of 500 in all opens %j', (load, kinds) => {
    const assessment = assessed(DATA_80, [], [effort(28, 500), effort(1, load)]);
    expect(kindsOf(staffItemsOf(assessment, [], []))).toEqual(kinds);
});

test('pain comes first, gets no upkeep and cannot be done', () => {
    const spots = [spot('leftCalf'), spot('rightKnee', { inPain: true })];
    const items = itemsFor(...spots);
    expect(kindsOf(items)).toEqual(['medical pain', 'medical slow', 'medical upkeep', 'medical slow']);
    expect(openSummary(items, 'medical')).toBe('Your right knee hurts. And 3 more.');

    const ticked = staffItemsOf(
        GOOD_DAY,
        spots,
        items.map(({ id }) => id),
    );
    expect(openSummary(ticked, 'medical')).toBe('Your right knee hurts.');
    expect(openSummary(ticked, 'recovery')).toBeUndefined();
});

test('an item stays done through "Still sore" that day, and opens again on the next', () => {
    const before = upkeepFor('leftQuad', { since: ago(4) });
    const after = [spot('leftQuad', { since: ago(4), daysSore: 5 })];
    expect(staffItemsOf(GOOD_DAY, after, [before.id])).toContainEqual({ ...before, done: true });
    expect(staffItemsOf({ ...GOOD_DAY, date: ago(-1) }, after, [before.id]).some(({ done }) => done)).toBe(false);
});

test('the next step for a slow spot becomes a physio once it is worth showing one', () => {
    expect(itemsFor(spot('leftShin'))[0].step).not.toContain('physio');
    expect(itemsFor(spot('leftShin', { showPhysio: true }))[0].step).toContain('physio');
});

test.each([
    [{ daysSore: 7 }, 'Your left quad is worth showing a physio: 7 days sore.'],
    [{ daysSore: 1, flagged: false }, 'Your left quad is sore again, and worth showing a physio.'],
    [{ flagged: false, inPain: true }, 'Your left quad hurts, and is worth showing a physio.'],
])('a spot that is worth showing a physio never leaves the day covered: %j', (more, summary) => {
    expect(openSummary(itemsFor(spot('leftQuad', { showPhysio: true, ...more })), 'medical')).toContain(summary);
});

test('every region has upkeep except the head, chest and abdomen', () => {
    expect(partsWhere((region) => !upkeepFor(region))).toEqual(new Set(['head', 'chest', 'abdomen']));
});

test('the swollen-leg sign goes before upkeep for the calf, quad and hamstring', () => {
    const warned = partsWhere((region) => upkeepFor(region)?.warning?.includes('One leg swollen, warm or red'));
    expect(warned).toEqual(new Set(['calf', 'quad', 'hamstring']));
});

test('a summary, which has no room for that sign, does not say what the upkeep is', () => {
    expect(openSummary([upkeepFor('leftHamstring')], 'medical')).toBe('There are 3 minutes of upkeep to do.');
});

test('over a few days, upkeep offers every intervention that Consensus counts', () => {
    const offered = REGION_IDS.flatMap((region) =>
        [3, 4, 5].flatMap((days) => upkeepFor(region, { since: ago(days) })?.upkeep.intervention ?? []),
    );
    expect(new Set(offered)).toEqual(new Set(INTERVENTIONS));
});
