/** An in-memory server for one player, with the contract's routes and refusals. Tests set and read its `state`. */
import type { ClubLink, SharedDay } from '../../contract/club';
import { type Pattern, SMALLEST_SAMPLE } from '../../contract/consensus';
import { type Route, type RouteInput, type RouteName, type RouteReply, routes } from '../../contract/routes';
import { type ClubNote, type Match, type Message, MESSAGE_PAGE, type Review, type Slot } from '../../contract/team';
import { DISCLAIMER } from '../../contract/vocabulary';
import type { ApiClient } from '../../src/models/api';
import { ApiError, offlineError } from '../../src/models/errors';

type Club = ClubLink['club'];
type Handlers = { [Name in RouteName]: (input: RouteInput<Name>) => RouteReply<Name> };

function refuse(code: ApiError['code'], message: string): never {
    throw new ApiError(code, message);
}

export function createFakeApi() {
    const state = {
        offline: false,
        /** Routes that are refused, doing nothing, until their entry is removed. */
        refusals: {} as Partial<Record<RouteName, ApiError>>,
        /** Routes that do their work, but whose reply never arrives. */
        lostReplies: [] as RouteName[],
        /** Every call that reached the server. */
        calls: [] as { name: RouteName; input: unknown }[],
        userId: '00000000-0000-4000-8000-000000000001',
        /** By code. */
        clubs: {} as Record<string, Club>,
        link: null as ClubLink | null,
        sharedDays: [] as SharedDay[],
        matches: [] as Match[],
        notes: [] as ClubNote[],
        slots: [] as Slot[],
        messages: [] as Message[],
        reviews: [] as Review[],
        patterns: [] as Pattern[],
        aiAvailable: true,
    };

    const now = () => new Date().toISOString();
    const enter = ({ body }: { body: { email: string } }) => ({ token: 'token', userId: state.userId, ...body });

    function member(feature?: keyof Club): ClubLink {
        const link = state.link ?? refuse('no_club', 'You are not linked to a club');
        return feature && !link.club[feature] ? refuse('feature_off', 'Not turned on by your club') : link;
    }
    const sharer = (feature?: keyof Club) => member(feature).sharing || refuse('sharing_off', 'Club sharing is off');
    const slot = (id: string) =>
        state.slots.find((other) => other.id === id) ?? refuse('not_found', 'That slot is no longer offered');

    function setLink<Link extends ClubLink | null>(link: Link): Link {
        if (!link?.sharing) state.sharedDays = [];
        state.link = link;
        return link;
    }

    const handlers: Handlers = {
        health: () => ({ ok: true }),
        signUp: enter,
        signIn: enter,
        resetPassword: enter,
        signOut: () => undefined,
        changePassword: () => undefined,
        deleteAccount: () => void setLink(null),

        club: () => ({ link: state.link }),
        linkClub({ body }) {
            const club = state.clubs[body.code] ?? refuse('not_found', 'Code not found');
            if (state.link?.club.id === club.id) return state.link;
            return setLink({ club, linkedAt: now(), sharing: false, sharingSince: null, playerName: null });
        },
        leaveClub: () => void setLink(null),
        setSharing({ body }) {
            const sharingSince = body.sharing ? (member().sharingSince ?? now()) : null;
            return setLink({ ...member(), sharingSince, playerName: null, ...body });
        },
        shareDays({ body: { days } }) {
            sharer();
            state.sharedDays = [
                ...state.sharedDays.filter((old) => days.every((day) => day.date !== old.date)),
                ...days,
            ];
        },

        matches: () => member() && state.matches,
        notes: () => member() && state.notes,
        slots: () => member('bookingsOn') && state.slots,
        bookSlot: ({ params }) => sharer('bookingsOn') && Object.assign(slot(params.id), { mine: true }),
        cancelSlot: ({ params }) => member('bookingsOn') && void Object.assign(slot(params.id), { mine: false }),
        messages({ query }) {
            member('messagesOn');
            const end = query.before ? state.messages.findIndex(({ id }) => id === query.before) : undefined;
            return state.messages.slice(0, end).slice(-MESSAGE_PAGE);
        },
        sendMessage({ body: { party = 'club', ...sent } }) {
            sharer('messagesOn');
            const message = { ...sent, party, fromClub: false, sentAt: now(), readAt: null };
            if (state.messages.every(({ id }) => id !== sent.id)) state.messages.push(message);
            return message;
        },
        readMessage({ params }) {
            sharer('messagesOn');
            const message = state.messages.find(({ id }) => id === params.id) ?? refuse('not_found', 'No such message');
            return Object.assign(message, { readAt: message.readAt ?? now() });
        },
        review: ({ params: { month } }) =>
            member('reviewOn') && (state.reviews.find((review) => review.month === month) ?? { month, themes: [] }),

        consensus: () => state.patterns.filter(({ n }) => n >= SMALLEST_SAMPLE),
        sendOutcome: () => undefined,
        aiStatus: () => ({ available: state.aiAvailable }),
        ask: () =>
            state.aiAvailable
                ? { answer: `A canned answer.\n\n${DISCLAIMER}`, refused: false }
                : refuse('ai_not_set_up', 'AI is not set up on this server'),
    };

    const api: ApiClient = async (name, input) => {
        if (state.offline) throw offlineError();
        state.calls.push({ name, input });
        if (state.refusals[name]) throw state.refusals[name];

        const route: Route = routes[name];
        const body = route.body?.safeParse((input as { body?: unknown }).body);
        if (body?.error) refuse('invalid', body.error.issues[0]?.message ?? 'Bad input');
        const reply = handlers[name]({ ...input, body: body?.data });
        if (state.lostReplies.includes(name)) throw offlineError();
        // Parsing copies the reply, as the network would.
        return route.reply?.parse(reply) as RouteReply<typeof name>;
    };

    return { api, state };
}
