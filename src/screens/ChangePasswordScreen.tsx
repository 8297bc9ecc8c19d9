/** Changes the signed-in player's password. */
import { authRoutes } from '../../contract/auth';
import PasswordField from '../components/account/PasswordField';
import Text from '../components/ui/Text';
import { useCheckedForm } from '../hooks/useCheckedForm';
import { usePlayer } from '../hooks/usePlayer';
import { useToast } from '../hooks/useToast';
import FormScreen from './parts/FormScreen';

export default function ChangePasswordScreen() {
    const { api } = usePlayer();
    const toast = useToast();
    const form = useCheckedForm(authRoutes.changePassword.body, { password: '', newPassword: '' }, async (body) => {
        await api('changePassword', { body });
        toast({ text: 'Password changed' });
    });

    return (
        <FormScreen title="Change password" form={form} submitLabel="Save">
            <Text tone="soft">You stay signed in here. Any other phone is signed out.</Text>
            <PasswordField
                control={form.control}
                name="password"
                label="Current password"
                returnKeyType="next"
                onSubmitEditing={() => form.setFocus('newPassword')}
            />
            <PasswordField
                control={form.control}
                name="newPassword"
                label="New password"
                isNew
                onSubmitEditing={form.submit}
            />
        </FormScreen>
    );
}
