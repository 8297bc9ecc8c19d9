/** Creating an account, or signing in to one. */
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { authRoutes } from '../../contract/auth';
import { DISCLAIMER } from '../../contract/vocabulary';
import EmailField from '../components/account/EmailField';
import PasswordField from '../components/account/PasswordField';
import Button from '../components/ui/Button';
import Pills from '../components/ui/Pills';
import Problem from '../components/ui/Problem';
import Row from '../components/ui/Row';
import Screen from '../components/ui/Screen';
import Text from '../components/ui/Text';
import { useAccount } from '../hooks/useApp';
import { useCheckedForm } from '../hooks/useCheckedForm';
import type { ScreenProps } from '../models/routes';
import { space } from '../theme/tokens';

const LABELS = { signIn: 'Sign in', signUp: 'Create account' };
const MODES = (['signIn', 'signUp'] as const).map((value) => ({ value, label: LABELS[value] }));

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
    const { stage, signIn } = useAccount();
    const { email = '', notice } = stage.name === 'signedOut' ? stage : {};
    const [mode, setMode] = useState<keyof typeof LABELS>('signIn');
    const [tried, setTried] = useState(mode);
    const form = useCheckedForm(authRoutes[mode].body, { email, password: '' }, (body) => {
        setTried(mode);
        return signIn(mode, { body });
    });

    /** What was typed carries over, and what was wrong with it does not. */
    function switchTo(next: typeof mode) {
        form.clearErrors();
        setMode(next);
    }

    const footer = (
        <>
            <Problem message={tried === mode ? form.problem : undefined} />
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
            <Pills tabs label="Account" options={MODES} value={mode} onChange={switchTo} />
            <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('password')} />
            <PasswordField
                control={form.control}
                name="password"
                label="Password"
                isNew={mode === 'signUp'}
                onSubmitEditing={form.submit}
            />
            {mode === 'signIn' && (
                <Button
                    kind="text"
                    label="Forgot password"
                    onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
                />
            )}
            <Text variant="caption">{DISCLAIMER}</Text>
        </Screen>
    );
}

const styles = StyleSheet.create({
    mark: { width: 44, height: 44 },
    pitch: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
});
