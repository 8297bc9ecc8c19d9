/** The player's own settings. They stay on the phone. */
import * as z from 'zod';

import { SPORTS } from '../../contract/vocabulary';
import { clockTime } from './time';

export const profileSchema = z.object({
    /** The first-run step that is next. */
    setup: z.enum(['health', 'club', 'done']),
    sportType: z.enum(SPORTS).optional(),
    figure: z.enum(['male', 'female']),
    /** Unset until the player has confirmed one. */
    wakeTime: clockTime.optional(),
    /** Unset until Home has asked. */
    reminderOn: z.boolean().optional(),
    aiEnabled: z.boolean(),
    shareClub: z.boolean(),
    shareConsensus: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;
export type Figure = Profile['figure'];
