/** The frame of a staff room: today's items, the room's own content, and Ask when AI is on. */
import type { ReactNode } from 'react';

import { DISCLAIMER, type StaffRole } from '../../../contract/vocabulary';
import CoveredRow from '../../components/staff/CoveredRow';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import { ROLES } from '../../data/roles';
import { useProfile } from '../../hooks/usePlayer';
import { useRoutes } from '../../hooks/useRoutes';
import { useStaffItems } from '../../hooks/useStaffItems';
import AskBox from './AskBox';
import RoomItem from './RoomItem';

export default function Room({ staff, children }: { staff: StaffRole; children: ReactNode }) {
    const routes = useRoutes();
    const { aiEnabled } = useProfile().profile;
    const { items, covered, setDone } = useStaffItems();
    const own = items.filter(({ role }) => role === staff);
    const quiet = covered ? (
        <CoveredRow />
    ) : (
        <Row icon="check" tone={staff} title="Nothing needs you here" detail="Another room has something for today" />
    );

    return (
        <Screen title={ROLES[staff].title} onBack={routes.goBack}>
            {own.map((item) => (
                <RoomItem key={item.id} item={item} onDone={(done) => setDone(item, done)} />
            ))}
            {children}
            {own.every(({ done }) => done) && quiet}
            {aiEnabled && <AskBox staff={staff} />}
            <Text variant="caption" centred>
                {DISCLAIMER}
            </Text>
        </Screen>
    );
}
