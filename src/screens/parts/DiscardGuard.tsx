/** Asks before a screen with unsaved typing is left, by any route: the arrow, a swipe or Android's Back. */
import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import Confirm from '../../components/ui/Confirm';
import { useRoutes } from '../../hooks/useRoutes';

export default function DiscardGuard({ unsaved }: { unsaved: boolean }) {
    const routes = useRoutes();
    const [leaving, setLeaving] = useState<NavigationAction>();
    usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
    if (!leaving) return null;

    return (
        <Confirm
            title="Discard your changes?"
            text="What you entered has not been saved."
            confirm="Discard"
            cancel="Keep editing"
            onConfirm={() => routes.dispatch(leaving)}
            onCancel={() => setLeaving(undefined)}
        />
    );
}
