/** The screen's one main button, or a quieter one. */
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { IconName } from '../../models/icon';
import { colours, fonts, GUTTER, radius, space, TARGET, type Tone } from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
    label: string;
    onPress(): void;
    kind?: 'main' | 'tonal' | 'text';
    tone?: Tone;
    icon?: IconName;
    /** For screen readers, where the label alone does not say what it acts on. */
    spoken?: string;
    busy?: boolean;
    disabled?: boolean;
}

const INKS = { main: 'page', tonal: 'text', text: 'accent' } as const;

export default function Button({ label, onPress, kind = 'main', tone, icon, spoken, busy, disabled }: Props) {
    const ink = tone ?? INKS[kind];
    const main = kind === 'main';
    const button = (
        <Touchable
            aria-label={spoken ?? label}
            aria-busy={busy}
            disabled={disabled || busy}
            onPress={() => onPress()}
            rippleColor={`${colours[ink]}29`}
            style={[styles.button, styles[kind]]}
        >
            {busy ? (
                <ActivityIndicator aria-hidden size={18} color={colours[ink]} />
            ) : (
                icon && <Icon name={icon} size={20} tone={ink} />
            )}
            <Text variant={main ? 'strong' : 'control'} tone={ink} centred style={main && styles.mainLabel}>
                {label}
            </Text>
        </Touchable>
    );
    if (!main) return button;
    return (
        <LinearGradient
            colors={[colours.accent, colours.accentDeep]}
            start={[0, 0]}
            end={[1, 0]}
            style={styles.gradient}
        >
            {button}
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        columnGap: space.sm,
        minWidth: TARGET,
        maxWidth: '100%',
        paddingVertical: space.sm,
    },
    main: { minHeight: 56, borderRadius: radius.xl, paddingHorizontal: space.md },
    tonal: { borderRadius: radius.md, paddingHorizontal: GUTTER, backgroundColor: colours.control },
    text: { flexWrap: 'wrap', alignContent: 'center', borderRadius: radius.md, paddingHorizontal: space.sm },
    gradient: { borderRadius: radius.xl },
    mainLabel: { fontFamily: fonts.bold, letterSpacing: 1.5, textTransform: 'uppercase' },
});
