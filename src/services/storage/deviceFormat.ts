/** Who is signed in on this phone. It is absent only on a fresh install. */
import * as z from 'zod';

import type { Format } from './vaultService';

const account = z.object({ userId: z.guid(), email: z.string() });
export type Account = z.infer<typeof account>;

const deletion = z.object({
    /** Lets the server confirm a deletion whose reply was lost. */
    receipt: z.guid(),
    step: z.enum(['asked', 'withdrawn', 'serverWiped']),
});

const device = z.object({ account: account.optional(), deletion: deletion.optional() });
export type Device = z.infer<typeof device>;

export const DEVICE: Format<Device | null> = { name: 'account', schema: device.nullable(), empty: null };
