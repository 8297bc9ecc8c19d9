/** Each kind of session: its name, the effort assumed when none is known, and the parts that it loads. */
import type { BodyPart } from '../../contract/regions';
import type { IconName } from '../models/icon';
import type { SessionType } from '../models/session';

interface SessionKind {
    label: string;
    icon: IconName;
    defaultRpe: number;
    loads: readonly BodyPart[];
}

const LEGS = ['quad', 'hamstring', 'glute', 'calf'] as const;
const SHOULDERS = ['shoulder', 'rearShoulder'] as const;
const ARMS = ['upperArm', 'triceps'] as const;

export const SESSION_TYPES: Record<SessionType, SessionKind> = {
    football: { label: 'Football', icon: 'soccer', defaultRpe: 7, loads: [...LEGS, 'groin'] },
    running: { label: 'Running', icon: 'run', defaultRpe: 6, loads: [...LEGS, 'shin', 'achilles'] },
    strength: {
        label: 'Strength',
        icon: 'dumbbell',
        defaultRpe: 6,
        loads: ['chest', ...SHOULDERS, ...ARMS, 'trap', 'upperBack', 'lowerBack', 'glute', 'quad', 'hamstring'],
    },
    cycling: { label: 'Cycling', icon: 'bike', defaultRpe: 5, loads: LEGS },
    swimming: { label: 'Swimming', icon: 'swim', defaultRpe: 5, loads: [...SHOULDERS, ...ARMS, 'chest', 'upperBack'] },
    intervals: { label: 'Intervals', icon: 'timer-outline', defaultRpe: 8, loads: [...LEGS, 'abdomen', 'shoulder'] },
    rugby: { label: 'Rugby', icon: 'rugby', defaultRpe: 7, loads: [...LEGS, ...SHOULDERS, 'groin', 'trap', 'neck'] },
    basketball: { label: 'Basketball', icon: 'basketball', defaultRpe: 7, loads: [...LEGS, 'achilles'] },
    hockey: { label: 'Hockey', icon: 'hockey-sticks', defaultRpe: 7, loads: [...LEGS, 'groin', 'lowerBack'] },
    tennis: {
        label: 'Tennis',
        icon: 'tennis',
        defaultRpe: 6,
        loads: ['quad', 'calf', ...SHOULDERS, 'forearm', 'side'],
    },
    rowing: {
        label: 'Rowing',
        icon: 'rowing',
        defaultRpe: 6,
        loads: ['quad', 'hamstring', 'glute', 'upperBack', 'lowerBack', 'upperArm', 'forearm'],
    },
    walking: { label: 'Walking', icon: 'walk', defaultRpe: 2, loads: LEGS },
    yoga: { label: 'Yoga', icon: 'yoga', defaultRpe: 3, loads: ['abdomen', 'side', 'shoulder', 'hamstring'] },
    other: { label: 'Other', icon: 'lightning-bolt', defaultRpe: 5, loads: LEGS },
};
