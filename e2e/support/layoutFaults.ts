/** Layout checks that run inside the page. */

/** Lists controls too small for a thumb, and text that is cut off, split or crowded out. */
export function layoutFaults() {
    const faults = [];
    const inUse = (element: Element) => element.checkVisibility() && !element.closest('[inert]');
    const nameOf = (element: Element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
    const screens = [...document.querySelectorAll('[data-testid=screen], [role=tablist], [aria-modal]')].filter(
        (screen) => inUse(screen) && !screen.closest('[aria-hidden=true]'),
    );
    const within = (selector: string) =>
        screens.flatMap((screen) => [...screen.querySelectorAll(selector)]).filter(inUse);

    for (const control of within('button, input, textarea, [role=tab], [aria-checked]')) {
        const { width, height } = control.getBoundingClientRect();
        if (Math.min(width, height) < 43.5) faults.push(`Small: ${nameOf(control)} (${width} by ${height})`);
    }

    for (const scroller of within('[tabindex="0"]')) {
        const scrolls =
            getComputedStyle(scroller).overflowY === 'auto' && scroller.scrollHeight > scroller.clientHeight;
        if (scrolls && scroller.clientHeight < 120) faults.push(`Crowded out: ${nameOf(scroller)}`);
    }

    /** Whether `box` leaves the screen's sides or a box around it that cannot be scrolled to show the rest. */
    function isCut(box: DOMRect, element: Element) {
        let [across, down] = [true, true];
        for (let parent = element; parent; parent = parent.parentElement) {
            const { overflowX, overflowY } = getComputedStyle(parent);
            const edge = parent.getBoundingClientRect();
            across &&= overflowX !== 'auto';
            down &&= overflowY !== 'auto';
            if (across && overflowX === 'hidden' && (box.left < edge.left - 1 || box.right > edge.right + 1))
                return true;
            if (down && overflowY === 'hidden' && (box.top < edge.top - 2 || box.bottom > edge.bottom + 2)) return true;
        }
        return false;
    }

    for (const element of within('div, span, h1, text')) {
        for (const node of element.childNodes) {
            if (!(node instanceof Text)) continue;
            for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d]+/gu)) {
                const range = new Range();
                range.setStart(node, index);
                range.setEnd(node, index + word.length);
                // An email address may be longer than any line.
                if (range.getClientRects().length > 1 && !node.data.includes('@')) faults.push(`Split: ${word}`);
                if (isCut(range.getBoundingClientRect(), element)) faults.push(`Cut: ${nameOf(element)}`);
            }
        }
    }
    return [...new Set(faults)];
}

/** Scales text as a phone's setting does, but with no cap anywhere. */
export function scaleText(scale: number) {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea')];
    const rules = new Set<string>();
    document.adoptedStyleSheets = [];
    for (const text of texts) {
        const { fontSize, lineHeight } = getComputedStyle(text);
        const height = lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`;
        // By class, so that it also holds for a header that is drawn afresh when it stops being pinned.
        rules.add(
            `[class="${text.className}"] { font-size: calc(${fontSize} * ${scale}) !important; line-height: ${height} !important }`,
        );
    }
    const sheet = new CSSStyleSheet();
    sheet.replaceSync([...rules].join('\n'));
    if (scale !== 1) document.adoptedStyleSheets = [sheet];
}
