/** Asks before a screen with unsaved typing is left, by any route: the arrow, a swipe or Android's Back. */
import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import DiscardConfirm from '../../components/ui/DiscardConfirm';
import { useRoutes } from '../../hooks/useRoutes';

export default function DiscardGuard({ unsaved }: { unsaved: boolean }) {
    const routes = useRoutes();
    const [leaving, setLeaving] = useState<NavigationAction>();
    usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
    if (!leaving) return null;

    return <DiscardConfirm onConfirm={() => routes.dispatch(leaving)} onCancel={() => setLeaving(undefined)} />;
}
