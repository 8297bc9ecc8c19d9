/** The three switches that let data leave the phone. */
import { useIsFocused } from '@react-navigation/native';

import Row from '../../components/ui/Row';
import { useAction } from '../../hooks/useAction';
import { useProfile } from '../../hooks/usePlayer';
import { useServerQuery } from '../../hooks/useServerQuery';
import ClubSharingSwitch from '../parts/ClubSharingSwitch';

export default function SharingSwitches() {
    const { profile, change } = useProfile();
    const consensus = useAction((shareConsensus: boolean) => change({ shareConsensus }));
    const ai = useAction((aiEnabled: boolean) => change({ aiEnabled }));
    const noAi = useServerQuery('aiStatus', {}, { enabled: useIsFocused() }).data?.available === false;

    return (
        <>
            <ClubSharingSwitch />
            <Row
                icon="account-multiple-check-outline"
                tone="accent"
                title="Share with Consensus"
                detail="Help show what works for similar players"
                toggle={{ on: profile.shareConsensus, onChange: consensus.run }}
            />
            <Row
                icon="chat-question-outline"
                tone="accent"
                title="AI answers"
                detail={noAi ? 'AI is not set up on this server' : 'Ask a question in any staff room'}
                toggle={{ on: profile.aiEnabled, onChange: ai.run }}
            />
        </>
    );
}
