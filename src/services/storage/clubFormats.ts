/** The stored values about the player's club. */
import {
    type Draft,
    draftSchema,
    type Membership,
    membershipSchema,
    outboxSchema,
    type Outgoing,
} from '../../models/club';
import type { Format } from './vaultService';

export const MEMBERSHIP: Format<Membership> = { name: 'club', schema: membershipSchema, empty: {} };
export const OUTBOX: Format<Outgoing> = { name: 'outbox', schema: outboxSchema, empty: { messages: [], receipts: [] } };
export const DRAFT: Format<Draft | null> = { name: 'messageDraft', schema: draftSchema.nullable(), empty: null };
