/** The first run's optional last step: a club's code, then the sharing step. A player who has a club skips the code. */
import { useEffect, useState } from 'react';

import Button from '../../components/ui/Button';
import Loading from '../../components/ui/Loading';
import Screen from '../../components/ui/Screen';
import Steps from '../../components/ui/Steps';
import { useAndroidBack } from '../../components/ui/useAndroidBack';
import { useSettled } from '../../components/ui/useSettled';
import { useAction } from '../../hooks/useAction';
import { useClub } from '../../hooks/useClub';
import { usePlayer, useProfile } from '../../hooks/usePlayer';
import CodeStep from './CodeStep';
import SharingStep from './SharingStep';

export default function ClubSetupScreen() {
    const { club } = usePlayer();
    const { heldLink, link } = useClub();
    const { change } = useProfile();
    const finish = useAction(() => change({ setup: 'done' }));
    const back = useAction(() => change({ setup: 'health' }));
    useAndroidBack(back.run);
    const settled = useSettled();
    const [unreachable, setUnreachable] = useState(false);
    useEffect(() => void club.check().catch(() => setUnreachable(true)), [club]);

    if (link) return <SharingStep key={link.club.id} link={link} onDone={finish.run} onBack={back.run} />;

    const frame = {
        title: 'Have a club code?',
        onBack: back.run,
        top: <Steps step={2} of={2} />,
        footer: <Button kind="text" label="Skip" disabled={!settled} onPress={finish.run} />,
    };
    if (heldLink !== undefined || unreachable) return <CodeStep {...frame} />;
    return (
        <Screen {...frame}>
            <Loading />
        </Screen>
    );
}
