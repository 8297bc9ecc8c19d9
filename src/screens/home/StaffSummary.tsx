/** What each role needs from the player, or that today is covered. */
import { STAFF_ROLES } from '../../../contract/vocabulary';
import Row from '../../components/ui/Row';
import { ROLES } from '../../data/roles';
import { useRoutes } from '../../hooks/useRoutes';
import { useStaffItems } from '../../hooks/useStaffItems';
import { useWindDown } from '../../hooks/useWindDown';
import { clockText } from '../../utils/format';

export default function StaffSummary() {
    const routes = useRoutes();
    const open = useStaffItems().items.filter(({ done }) => !done);
    const { time } = useWindDown();

    if (open.length === 0) {
        return (
            <Row
                icon="check"
                tone="medical"
                title="Today is covered"
                detail={`Wind down around ${clockText(time)}`}
                onPress={() => routes.navigate('Recovery')}
            />
        );
    }
    return STAFF_ROLES.map((role) => {
        const texts = open.filter((item) => item.role === role).map(({ text }) => `${text}.`);
        if (texts.length === 0) return null;
        const detail = texts.length > 2 ? `${texts[0]} And ${texts.length - 1} more.` : texts.join(' ');
        return (
            <Row key={role} {...ROLES[role]} tone={role} detail={detail} onPress={() => routes.navigate('Recovery')} />
        );
    });
}
