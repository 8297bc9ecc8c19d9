/** The anatomical figures: react-native-body-highlighter's drawings, grouped into our regions. */
import { bodyBack } from 'react-native-body-highlighter/dist/assets/bodyBack';
import { bodyFemaleBack } from 'react-native-body-highlighter/dist/assets/bodyFemaleBack';
import { bodyFemaleFront } from 'react-native-body-highlighter/dist/assets/bodyFemaleFront';
import { bodyFront } from 'react-native-body-highlighter/dist/assets/bodyFront';

import { type BodyPart, type RegionId, regionOf } from '../../contract/regions';
import type { BodyView } from '../models/body';
import type { Figure } from '../models/profile';

export interface Outline {
    region: RegionId;
    path: string;
    hair: boolean;
}

export interface Drawing {
    /** Twice as tall as it is wide. */
    box: { x: number; y: number; width: number; height: number };
    shapes: Outline[];
}

const BOTH_VIEWS = {
    head: 'head',
    hair: 'head',
    neck: 'neck',
    trapezius: 'trap',
    forearm: 'forearm',
    hands: 'forearm',
} as const;

const PARTS: Record<BodyView, Record<string, BodyPart>> = {
    front: {
        ...BOTH_VIEWS,
        deltoids: 'shoulder',
        chest: 'chest',
        obliques: 'side',
        abs: 'abdomen',
        biceps: 'upperArm',
        triceps: 'upperArm',
        adductors: 'groin',
        quadriceps: 'quad',
        knees: 'knee',
        tibialis: 'shin',
        calves: 'shin',
        ankles: 'ankle',
        feet: 'ankle',
    },
    back: {
        ...BOTH_VIEWS,
        deltoids: 'rearShoulder',
        'upper-back': 'upperBack',
        triceps: 'triceps',
        'lower-back': 'lowerBack',
        gluteal: 'glute',
        adductors: 'hamstring',
        hamstring: 'hamstring',
        calves: 'calf',
        ankles: 'achilles',
        feet: 'achilles',
    },
};

interface Source {
    muscles: typeof bodyFront;
    x: number;
    y: number;
    width: number;
    /** The drawings' calves run down to the heel. These of their paths are the tendon. */
    tendons?: Record<string, number[]>;
}

function drawingOf(view: BodyView, { muscles, x, y, width, tendons }: Source): Drawing {
    const shapes = new Map<string, Outline>();
    for (const { slug = '', path: sides = {} } of muscles) {
        for (const [screenSide, paths] of Object.entries(sides)) {
            // The drawings' "left" is the screen's, which from the front is the player's right.
            const side = (screenSide === 'left') === (view === 'back') ? 'left' : 'right';
            paths.forEach((path, index) => {
                const part =
                    slug === 'calves' && tendons?.[screenSide]?.includes(index) ? 'achilles' : PARTS[view][slug];
                if (!part) return;
                const region = regionOf(part, side);
                // Hair overlaps the face, so it stays a shape of its own.
                const hair = slug === 'hair';
                const key = hair ? slug : region;
                const fromOrigin = path.startsWith('m') ? `M0 0${path}` : path;
                shapes.set(key, { region, hair, path: (shapes.get(key)?.path ?? '') + fromOrigin });
            });
        }
    }
    return { box: { x, y, width, height: 2 * width }, shapes: [...shapes.values()] };
}

export const DRAWINGS: Record<Figure, Record<BodyView, Drawing>> = {
    male: {
        front: drawingOf('front', { muscles: bodyFront, x: 48, y: 86, width: 632 }),
        back: drawingOf('back', {
            muscles: bodyBack,
            x: 768,
            y: 87,
            width: 632,
            tendons: { left: [1, 3], right: [2, 3] },
        }),
    },
    female: {
        front: drawingOf('front', { muscles: bodyFemaleFront, x: -42, y: -10, width: 724 }),
        back: drawingOf('back', {
            muscles: bodyFemaleBack,
            x: 780,
            y: -10,
            width: 724,
            tendons: { left: [1, 3], right: [1, 2] },
        }),
    },
};
