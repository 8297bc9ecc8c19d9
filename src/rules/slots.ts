/** How long a slot with club staff stays on offer, and a booking on the list. */
import type { Slot } from '../../contract/team';
import { MINUTE_MS } from '../utils/dates';

export const hasStarted = ({ start }: Slot, now: number) => Date.parse(start) <= now;

export const hasEnded = ({ start, minutes }: Slot, now: number) => Date.parse(start) + minutes * MINUTE_MS <= now;
