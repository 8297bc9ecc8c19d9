/** The look, as values. Red is for logged pain alone: errors and lost points are amber. */

export const colours = {
    page: '#141B20',
    card: '#1E282F',
    control: '#2B3841',
    border: '#2E3B44',
    outline: '#71828D',
    backdrop: '#000000A6',
    text: '#F6F2E7',
    soft: '#B1BEC5',
    accent: '#C9F06B',
    accentDeep: '#B2E257',
    ready: '#4F8C88',
    recovering: '#F2B950',
    amber: '#F2B950',
    pain: '#FF7080',
    performance: '#74BDFF',
    medical: '#62E0C8',
    recovery: '#BCA6FF',
} as const;
export type Tone = keyof typeof colours;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 20, round: 999 } as const;

/** The gap between the cards on a page, and between a row's icon and its text. */
export const GUTTER = 12;
/** The smallest thing that a thumb is asked to hit. */
export const TARGET = 44;

export const fonts = {
    regular: 'PlusJakartaSans_400Regular',
    semibold: 'PlusJakartaSans_600SemiBold',
    bold: 'PlusJakartaSans_700Bold',
} as const;

export const typeScale = {
    hero: { fontFamily: fonts.bold, fontSize: 56 },
    score: { fontFamily: fonts.bold, fontSize: 42 },
    display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
    title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
    heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
    subheading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
    strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
    control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
    detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, color: colours.soft },
    caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17, color: colours.soft },
    tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16, color: colours.soft },
    label: {
        fontFamily: fonts.bold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1,
        textTransform: 'uppercase',
        color: colours.soft,
    },
} as const;
