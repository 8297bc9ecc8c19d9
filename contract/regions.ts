/** The 40 body regions and their names. Left and right are the player's own. */
import * as z from 'zod';

const SINGLE_PARTS = { head: 'head', neck: 'neck', abdomen: 'abdomen', lowerBack: 'lower back' } as const;

const PAIRED_PARTS = {
    trap: 'trap',
    shoulder: 'shoulder',
    rearShoulder: 'rear shoulder',
    chest: 'chest',
    upperBack: 'upper back',
    side: 'side',
    upperArm: 'upper arm',
    triceps: 'triceps and elbow',
    forearm: 'forearm and hand',
    groin: 'groin',
    glute: 'glute',
    quad: 'quad',
    hamstring: 'hamstring',
    knee: 'knee',
    shin: 'shin',
    calf: 'calf',
    ankle: 'ankle and foot',
    achilles: 'Achilles and heel',
} as const;

type SinglePart = keyof typeof SINGLE_PARTS;
type PairedPart = keyof typeof PAIRED_PARTS;
export type BodyPart = SinglePart | PairedPart;
export type Side = 'left' | 'right';
export type RegionId = SinglePart | `${Side}${Capitalize<PairedPart>}`;

interface Region {
    part: BodyPart;
    side?: Side;
    /** As it reads inside a sentence: "left calf". */
    name: string;
}

/** The region of a part on one side. A single part is the same region on both. */
export function regionOf(part: BodyPart, side: Side): RegionId {
    return (part in SINGLE_PARTS ? part : side + part.charAt(0).toUpperCase() + part.slice(1)) as RegionId;
}

export const REGIONS = Object.fromEntries([
    ...Object.entries(SINGLE_PARTS).map(([part, name]) => [part, { part, name }]),
    ...Object.entries(PAIRED_PARTS).flatMap(([part, name]) =>
        (['left', 'right'] as const).map((side) => [
            regionOf(part as PairedPart, side),
            { part, side, name: `${side} ${name}` },
        ]),
    ),
]) as Record<RegionId, Region>;

export const REGION_IDS = Object.keys(REGIONS) as RegionId[];
export const regionSchema = z.enum(REGION_IDS);
