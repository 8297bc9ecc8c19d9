/** The message being written. Typing shows at once and is saved behind it. */
import { createStore } from 'zustand/vanilla';

import type { Draft } from '../../models/club';
import { DRAFT } from '../../services/storage/formats';
import type { Shelf } from '../shelfStore';

/** Ten times what can be sent, so that an enormous paste cannot fill the phone's storage. */
const MOST_SAVED = 20_000;

interface DraftState {
    /** Undefined until it has been read or typed. */
    draft?: Draft | null;
    /** The draft is on screen, but would not survive a restart. */
    unsaved: boolean;
    load(): Promise<void>;
    write(draft: Draft): Promise<void>;
}

export function createDraftStore(shelf: Shelf) {
    const stored = shelf.open(DRAFT);
    return createStore<DraftState>((set, get) => ({
        unsaved: false,
        async load() {
            await stored.getState().load();
            if (!get().draft) set({ draft: stored.getState().value });
        },
        async write(draft) {
            set({ draft });
            const saving = stored.getState().update(() => ({ ...draft, body: draft.body.slice(0, MOST_SAVED) }));
            const [{ status }] = await Promise.allSettled([saving]);
            set({ unsaved: status === 'rejected' });
        },
    }));
}
