/** Changing the password, signing out and deleting the account. The last two ask first. */
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import Confirm from '../../components/ui/Confirm';
import Row from '../../components/ui/Row';
import { useAction } from '../../hooks/useAction';
import { useAccount } from '../../hooks/useApp';
import { useClub } from '../../hooks/useClub';
import { useRoutes } from '../../hooks/useRoutes';

const QUESTIONS = {
    signOut: {
        title: 'Sign out?',
        text: 'Your history stays on this phone for when you sign in again. The wind-down reminder stops until then.',
        confirm: 'Sign out',
    },
    signOutUnheard: {
        title: 'Your club has not been told',
        text: 'You stopped sharing or left while offline. If you sign out before going online, your club keeps what you shared until you sign in here again.',
        confirm: 'Sign out anyway',
    },
    delete: {
        title: 'Delete your account?',
        text: 'Your account, your history on this phone, your bookings and messages, and all that you shared with your club are erased. This cannot be undone.',
        confirm: 'Delete everything',
    },
};
type Exit = keyof typeof QUESTIONS;

export default function AccountRows() {
    const routes = useRoutes();
    const { signOut, deleteAccount } = useAccount();
    const { withdrawal } = useClub();
    const [asking, setAsking] = useState<Exit>();
    const leave = useAction((exit: Exit) => {
        setAsking(undefined);
        return exit === 'delete' ? deleteAccount(randomUUID()) : signOut();
    });

    return (
        <>
            <Row icon="key-outline" title="Change password" onPress={() => routes.navigate('ChangePassword')} />
            <Row icon="logout" title="Sign out" onPress={() => setAsking(withdrawal ? 'signOutUnheard' : 'signOut')} />
            <Row icon="trash-can-outline" tone="amber" title="Delete account" onPress={() => setAsking('delete')} />
            {asking && (
                <Confirm
                    {...QUESTIONS[asking]}
                    onConfirm={() => leave.run(asking)}
                    onCancel={() => setAsking(undefined)}
                />
            )}
        </>
    );
}
