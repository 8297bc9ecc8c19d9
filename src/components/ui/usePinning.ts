/** Pins a screen's head and footer only while they leave room, which large text or a keyboard can take. */
import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The footer scrolls with the content if it would leave less than this, and the head if less than twice this. */
export const LEAST_ROOM = 120;

export function usePinning() {
    const heights = useRef({ frame: Infinity, head: 0, footer: 0 });
    const [headPinned, setHeadPinned] = useState(true);
    const [footerPinned, setFooterPinned] = useState(true);

    function measure(part: keyof typeof heights.current, { nativeEvent: { layout } }: LayoutChangeEvent) {
        // In a browser, a screen under another has no size.
        if (layout.width === 0) return;
        heights.current[part] = layout.height;
        const { frame, head, footer } = heights.current;
        const room = frame - footer;
        setHeadPinned(room - head >= 2 * LEAST_ROOM);
        setFooterPinned(room >= LEAST_ROOM);
    }

    return { headPinned, footerPinned, measure };
}
