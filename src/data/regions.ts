/** Which view each region is listed under, and how it is titled. */
import { type BodyPart, REGION_IDS, type RegionId, REGIONS } from '../../contract/regions';
import type { BodyView } from '../models/body';
import { capitalise } from '../utils/words';

const BACK_PARTS: BodyPart[] = [
    'neck',
    'trap',
    'rearShoulder',
    'upperBack',
    'triceps',
    'lowerBack',
    'glute',
    'hamstring',
    'calf',
    'achilles',
];

export function viewOf(region: RegionId): BodyView {
    return BACK_PARTS.includes(REGIONS[region].part) ? 'back' : 'front';
}

export function regionsOn(view: BodyView): RegionId[] {
    return REGION_IDS.filter((region) => viewOf(region) === view);
}

export function regionTitle(region: RegionId): string {
    return capitalise(REGIONS[region].name);
}
