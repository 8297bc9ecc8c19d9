/** What each role needs from the player, or that today is covered. */
import { STAFF_ROLES } from '../../../contract/vocabulary';
import CoveredRow from '../../components/staff/CoveredRow';
import Row from '../../components/ui/Row';
import { ROLES } from '../../data/roles';
import { useRoutes } from '../../hooks/useRoutes';
import { useStaffItems } from '../../hooks/useStaffItems';
import { useWindDown } from '../../hooks/useWindDown';
import { openSummary } from '../../rules/staffItems';
import { clockText } from '../../utils/format';

export default function StaffSummary() {
    const routes = useRoutes();
    const { items, covered } = useStaffItems();
    const { time } = useWindDown();

    if (covered) {
        return (
            <CoveredRow detail={`Wind down around ${clockText(time)}`} onPress={() => routes.navigate('Recovery')} />
        );
    }
    return STAFF_ROLES.map((role) => {
        const detail = openSummary(items, role);
        const open = () => routes.navigate(ROLES[role].title);
        return detail ? <Row key={role} {...ROLES[role]} tone={role} detail={detail} onPress={open} /> : null;
    });
}
