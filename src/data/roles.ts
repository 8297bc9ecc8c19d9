/** The three staff roles. Each role's name is also the name of its colour, and its title is its room's route. */
import type { StaffRole } from '../../contract/vocabulary';
import type { IconName } from '../models/icon';

export const ROLES = {
    performance: { title: 'Performance', icon: 'lightning-bolt' },
    medical: { title: 'Medical', icon: 'medical-bag' },
    recovery: { title: 'Recovery', icon: 'weather-night' },
} as const satisfies Record<StaffRole, { title: string; icon: IconName }>;
