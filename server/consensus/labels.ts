/** How a tally's sport and intervention read on screen. */
import type { Intervention, Sport } from '../../contract/vocabulary';

const LABELS = new Map(
    Object.entries({
        football: 'Football players',
        rugby: 'Rugby players',
        basketball: 'Basketball players',
        hockey: 'Hockey players',
        tennis: 'Tennis players',
        running: 'Runners',
        cycling: 'Cyclists',
        swimming: 'Swimmers',
        rowing: 'Rowers',
        strength: 'Strength athletes',
        other: 'Athletes in other sports',
        mobility: 'Mobility work',
        stretching: 'Stretching',
        foamRolling: 'Foam rolling',
        easyWalk: 'An easy walk',
        heat: 'Heat',
    } satisfies Record<Sport | Intervention, string>),
);

/** A research row is stored as it reads. */
export const labelOf = (stored: string) => LABELS.get(stored) ?? stored;
