import { REGION_IDS, REGIONS } from '../../../contract/regions';
import { DRAWINGS } from '../../data/figures';
import { regionsOn } from '../../data/regions';
import { regionAt } from '../regionAt';

const FRAME = { width: 250, height: 500 };
const VIEWS = ['male', 'female'].flatMap((figure) => ['front', 'back'].map((view) => [figure, view]));

function tapsAllOver(drawing) {
    const taps = [];
    for (let x = 3; x < FRAME.width; x += 6) {
        for (let y = 3; y < FRAME.height; y += 12) taps.push({ x, y, region: regionAt(drawing, FRAME, { x, y }) });
    }
    return taps.filter(({ region }) => region);
}

test('there are 40 regions: 22 on the front and 18 on the back', () => {
    expect([REGION_IDS.length, regionsOn('front').length, regionsOn('back').length]).toEqual([40, 22, 18]);
});

describe.each(VIEWS)('on the %s figure’s %s', (figure, view) => {
    const taps = tapsAllOver(DRAWINGS[figure][view]);

    test('every region can be tapped', () => {
        expect(taps.map(({ region }) => region)).toEqual(
            expect.arrayContaining([...regionsOn(view), 'head', 'neck', 'leftForearm']),
        );
    });

    test('left and right are the player’s own', () => {
        const sidesOnScreenLeft = taps
            .filter(({ x }) => x < FRAME.width / 2 - 6)
            .map(({ region }) => REGIONS[region].side);
        expect(new Set(sidesOnScreenLeft.filter(Boolean))).toEqual(new Set([view === 'front' ? 'right' : 'left']));
    });

    test('the lower leg ends above the foot’s region', () => {
        const [upper, lower] = view === 'front' ? ['leftShin', 'leftAnkle'] : ['leftCalf', 'leftAchilles'];
        const heights = (wanted) => taps.filter(({ region }) => region === wanted).map(({ y }) => y);
        expect(Math.max(...heights(upper))).toBeLessThanOrEqual(Math.min(...heights(lower)) + 12);
        expect(Math.min(...heights(lower))).toBeLessThan(460);
    });
});

test('a tap just outside a region picks it, and a tap far from the body picks nothing', () => {
    const wide = { width: 400, height: 500 };
    expect(regionAt(DRAWINGS.male.back, wide, { x: 135, y: 385 })).toBe('leftCalf');
    expect(regionAt(DRAWINGS.male.back, wide, { x: 20, y: 385 })).toBeUndefined();
});
