/** Which region a tap on the figure means: the one that it hit, or else the nearest. */
import isInside from 'point-in-polygon';
import svgpath from 'svgpath';

import type { RegionId } from '../../contract/regions';
import type { Drawing } from '../data/figures';

type Point = [x: number, y: number];

/** How far from the body, in screen points, a tap still counts. */
const REACH = 32;
const SAMPLES = [0.25, 0.5, 0.75, 1];

const outlines = new WeakMap<Drawing, { region: RegionId; ring: Point[] }[]>();

/** One coordinate of a Bézier curve of any order. */
function along(controls: number[], t: number): number {
    const [first = 0, ...rest] = controls;
    if (rest.length === 0) return first;
    return along(
        rest.map((next, index) => (1 - t) * (controls[index] ?? next) + t * next),
        t,
    );
}

function ringsOf(path: string): Point[][] {
    const rings: Point[][] = [];
    svgpath(path)
        .abs()
        .unshort()
        .unarc()
        .iterate(([command, ...numbers], _, x, y) => {
            if (command === 'M') return void rings.push([]);
            const xs = [x, ...(command === 'V' ? [] : numbers.filter((_, index) => index % 2 === 0))];
            const ys = [y, ...(command === 'V' ? numbers : numbers.filter((_, index) => index % 2 === 1))];
            rings.at(-1)?.push(...SAMPLES.map((t): Point => [along(xs, t), along(ys, t)]));
        });
    return rings;
}

function outlinesOf(drawing: Drawing) {
    // Topmost first, since the neck is drawn under the head.
    const rings =
        outlines.get(drawing) ??
        drawing.shapes.flatMap(({ region, path }) => ringsOf(path).map((ring) => ({ region, ring }))).reverse();
    outlines.set(drawing, rings);
    return rings;
}

/** `tap` is measured from the corner of `frame`, in which the drawing is centred as large as it fits. */
export function regionAt(
    drawing: Drawing,
    frame: { width: number; height: number },
    tap: { x: number; y: number },
): RegionId | undefined {
    const { box } = drawing;
    const scale = Math.min(frame.width / box.width, frame.height / box.height);
    const x = box.x + box.width / 2 + (tap.x - frame.width / 2) / scale;
    const y = box.y + box.height / 2 + (tap.y - frame.height / 2) / scale;

    let nearest: { region?: RegionId; squared: number } = { squared: (REACH / scale) ** 2 };
    for (const { region, ring } of outlinesOf(drawing)) {
        if (isInside([x, y], ring)) return region;
        for (const point of ring) {
            const squared = (point[0] - x) ** 2 + (point[1] - y) ** 2;
            if (squared < nearest.squared) nearest = { region, squared };
        }
    }
    return nearest.region;
}
