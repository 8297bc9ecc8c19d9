/** When to get urgent help, by body part. No clinician has reviewed this list. */
import { type BodyPart, type RegionId, REGIONS } from '../../contract/regions';

const CLOT_PARTS: BodyPart[] = ['calf', 'quad', 'hamstring'];
const ARM: BodyPart[] = ['shoulder', 'rearShoulder', 'upperArm', 'triceps', 'forearm'];
const LEG: BodyPart[] = [...CLOT_PARTS, 'groin', 'glute', 'knee', 'shin', 'ankle', 'achilles'];
const LEADING_PARTS: BodyPart[] = ['head', 'neck', 'chest', 'abdomen'];

export const PAIN_ADVICE = 'This is not medical advice, see a professional.';
export const PHYSIO_ADVICE = 'This is worth showing a physio';

const CLOT_SIGN = 'One leg swollen, warm or red';

const SIGNS: { parts?: BodyPart[]; signs: string[] }[] = [
    { parts: ['chest'], signs: ['Tight, heavy or spreading pain', 'Breathlessness, sweating or nausea'] },
    {
        parts: ['head', 'neck'],
        signs: [
            'After a knock: vomiting, confusion, drowsiness, a worsening headache, weak or tingling limbs',
            'Any suspected concussion. Stop until you are assessed',
        ],
    },
    { parts: ['lowerBack'], signs: ['New bladder or bowel changes, numbness between the legs, weakening legs'] },
    {
        parts: ['abdomen', 'side', 'groin'],
        signs: ['Pain after a blow, faintness, blood in the urine', 'Sudden testicular or pelvic pain'],
    },
    { parts: CLOT_PARTS, signs: [CLOT_SIGN] },
    { parts: [...ARM, ...LEG], signs: ['A limb that cannot bear weight, looks out of shape, or is numb or cold'] },
    { signs: ['Severe or fast-worsening pain', 'Muscle pain with cola-coloured urine'] },
];

/** `leads` is true where the signs matter more than anything else on the screen. */
export function urgentSigns(region: RegionId): { signs: string[]; leads: boolean } {
    const { part } = REGIONS[region];
    return {
        signs: SIGNS.filter(({ parts }) => parts?.includes(part) ?? true).flatMap(({ signs }) => signs),
        leads: LEADING_PARTS.includes(part),
    };
}

/** What must be read before any upkeep on a leg muscle, where a clot can pass for soreness. */
export function warningBeforeUpkeep(region: RegionId): string | undefined {
    return CLOT_PARTS.includes(REGIONS[region].part) ? `${CLOT_SIGN}? Skip this and get urgent help.` : undefined;
}
