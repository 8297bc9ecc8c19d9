/** Creating an account, or signing in to one. */
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { authRoutes } from '../../contract/auth';
import { DISCLAIMER } from '../../contract/vocabulary';
import Button from '../components/ui/Button';
import Field from '../components/ui/Field';
import Pills from '../components/ui/Pills';
import Problem from '../components/ui/Problem';
import Row from '../components/ui/Row';
import Screen from '../components/ui/Screen';
import Text from '../components/ui/Text';
import { useAccount } from '../hooks/useApp';
import { useCheckedForm } from '../hooks/useCheckedForm';
import { space } from '../theme/tokens';

const LABELS = { signIn: 'Sign in', signUp: 'Create account' };
const MODES = (['signIn', 'signUp'] as const).map((value) => ({ value, label: LABELS[value] }));

export default function SignInScreen() {
    const { stage, signIn } = useAccount();
    const { email = '', notice } = stage.name === 'signedOut' ? stage : {};
    const [mode, setMode] = useState<keyof typeof LABELS>('signIn');
    const form = useCheckedForm(authRoutes[mode].body, { email, password: '' }, (body) => signIn(mode, { body }));

    const footer = (
        <>
            <Problem message={form.problem} />
            <Button label={LABELS[mode]} busy={form.busy} onPress={form.submit} />
        </>
    );
    return (
        <Screen
            title="Limberday"
            action={<Image aria-hidden source={require('../../assets/splash-icon.png')} style={styles.mark} />}
            footer={footer}
        >
            <View style={styles.pitch}>
                <Text variant="display">One score each morning, and why.</Text>
                <Text tone="soft">Your body’s data stays on this phone unless you share it.</Text>
            </View>
            {notice && <Row icon="information-outline" title={notice} />}
            <Pills tabs label="Account" options={MODES} value={mode} onChange={setMode} />
            <Field
                control={form.control}
                name="email"
                label="Email"
                inputMode="email"
                autoCapitalize="none"
                autoComplete="email"
                autoCorrect={false}
                returnKeyType="next"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <Field
                control={form.control}
                name="password"
                label="Password"
                hint={mode === 'signUp' ? 'At least 8 characters' : undefined}
                secureTextEntry
                autoCapitalize="none"
                autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
                onSubmitEditing={form.submit}
            />
            <Text variant="caption">{DISCLAIMER}</Text>
        </Screen>
    );
}

const styles = StyleSheet.create({
    mark: { width: 44, height: 44 },
    pitch: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
});
