import Color from 'color';

import { colours } from '../tokens';

const contrast = (a, b) => Color(colours[a]).contrast(Color(colours[b]));

test.each(['text', 'soft', 'accent', 'amber', 'pain', 'performance', 'medical', 'recovery'])(
    '%s is readable on every surface',
    (ink) => {
        for (const surface of ['page', 'card', 'control']) expect(contrast(ink, surface)).toBeGreaterThanOrEqual(4.5);
    },
);

test.each(['accent', 'accentDeep', 'amber', 'text'])('dark text is readable on %s', (fill) => {
    expect(contrast('page', fill)).toBeGreaterThanOrEqual(4.5);
});

test('the body and the edges of fields stand out from a card', () => {
    for (const shape of ['ready', 'recovering', 'pain', 'outline'])
        expect(contrast(shape, 'card')).toBeGreaterThanOrEqual(3);
});

test('ready and recovering differ in greyscale', () => {
    expect(contrast('ready', 'recovering')).toBeGreaterThan(2);
});
