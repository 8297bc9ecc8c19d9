/** Routes for linking a club and sharing with it. */
import type { FastifyInstance } from 'fastify';

import { limitGuesses } from '../http/guesses';
import { networkOf } from '../http/network';
import { Refusal } from '../http/refusal';
import { playerRoute } from '../http/route';
import { findLink, leaveClub, linkClub } from './linkService';
import { setSharing, shareDays } from './sharingService';

export function registerClub(app: FastifyInstance): void {
    const { db } = app;
    const guessAtCode = limitGuesses(db, 'club-code', { network: 200, account: 10 });

    playerRoute(app, 'club', async (_, { userId }) => ({ link: await findLink(db, userId) }));

    playerRoute(app, 'linkClub', async ({ body, ip }, { userId }) => {
        const link = await guessAtCode({ network: networkOf(ip), account: userId }, () =>
            linkClub(db, userId, body.code),
        );
        if (!link) throw new Refusal('not_found', 'Code not found');
        return link;
    });

    playerRoute(app, 'leaveClub', (_, { userId }) => leaveClub(db, userId));
    playerRoute(app, 'setSharing', ({ body }, { userId }) =>
        setSharing(db, userId, body.sharing ? body.playerName : null),
    );
    playerRoute(app, 'shareDays', ({ body }, { userId }) => shareDays(db, userId, body.days));
}
