/** Sets a new password with a one-time code from the server's operator, and signs in. */
import { authRoutes } from '../../contract/auth';
import EmailField from '../components/account/EmailField';
import PasswordField from '../components/account/PasswordField';
import Field from '../components/ui/Field';
import Text from '../components/ui/Text';
import { useAccount } from '../hooks/useApp';
import { useCheckedForm } from '../hooks/useCheckedForm';
import type { ScreenProps } from '../models/routes';
import FormScreen from './parts/FormScreen';

export default function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
    const { signIn } = useAccount();
    const filled = { email: route.params.email, code: '', password: '' };
    const form = useCheckedForm(authRoutes.resetPassword.body, filled, (body) => signIn('resetPassword', { body }));

    return (
        <FormScreen title="Forgot password" form={form} submitLabel="Reset and sign in">
            <Text tone="soft">
                Limberday sends no mail. Ask whoever runs your Limberday server for a one-time code. Your club may know
                who that is.
            </Text>
            <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('code')} />
            <Field
                control={form.control}
                name="code"
                label="One-time code"
                autoCapitalize="characters"
                autoComplete="one-time-code"
                autoCorrect={false}
                returnKeyType="next"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <PasswordField
                control={form.control}
                name="password"
                label="New password"
                isNew
                onSubmitEditing={form.submit}
            />
        </FormScreen>
    );
}
