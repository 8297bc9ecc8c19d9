/** Scrolls the field being typed in clear of the keyboard. A phone only shrinks the scroll view, or shows the caret. */
import { createContext, useMemo, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

import { space } from '../../theme/tokens';

interface Followed {
    field: View | null;
    group?: View | null;
}

interface FieldScroll {
    /** Names what to keep in view, or nothing once typing ends. */
    follow(views?: Followed): void;
    reveal(): void;
}

export const FieldScrollContext = createContext<FieldScroll | undefined>(undefined);

/** Give `scroller` and `onLayout={fields.reveal}` to the scroll view, and `content` to its one child. */
export function useFieldScroll() {
    const scroller = useRef<ScrollView>(null);
    const content = useRef<View>(null);
    const followed = useRef<Followed>(undefined);

    const fields = useMemo<FieldScroll>(() => {
        function reveal() {
            const { field, group } = followed.current ?? {};
            if (!field || !content.current) return;
            const frame = scroller.current?.getNativeScrollRef()?.getBoundingClientRect();
            if (!frame) return;
            const { top, bottom } = (group ?? field).getBoundingClientRect();
            const toShowAll = Math.max(bottom + space.sm - frame.bottom, Math.min(0, top - frame.top));
            // Where it cannot all show, the field wins.
            const move = Math.min(toShowAll, field.getBoundingClientRect().top - frame.top);
            const scrolled = frame.top - content.current.getBoundingClientRect().top;
            if (move !== 0) scroller.current?.scrollTo({ y: scrolled + move, animated: false });
        }
        return {
            reveal,
            follow(views) {
                followed.current = views;
                reveal();
            },
        };
    }, []);

    return { scroller, content, fields };
}
