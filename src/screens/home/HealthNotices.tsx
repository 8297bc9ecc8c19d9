/** The first read's progress, or a one-line banner while health data is not coming in. */
import Row from '../../components/ui/Row';
import { useHealth } from '../../hooks/useHealth';
import { useRoutes } from '../../hooks/useRoutes';
import type { HealthStatus } from '../../models/health';
import { standingOf } from '../health/healthWords';
import ReadProgress from '../health/ReadProgress';

/** These may be the player's own choice and stay for good, so they are not drawn as warnings. */
const LASTING: readonly HealthStatus[] = ['notConnected', 'empty', 'refused', 'partial', 'missing'];

export default function HealthNotices() {
    const routes = useRoutes();
    const health = useHealth();
    if (health.progress !== undefined) return <ReadProgress progress={health.progress} />;
    if (health.status === 'ok' || health.status === 'unknown') return null;

    const { title, brief } = standingOf(health);
    return (
        <Row
            icon="heart-pulse"
            tone={LASTING.includes(health.status) ? 'soft' : 'amber'}
            title={title}
            detail={brief}
            onPress={() => routes.navigate('Health')}
        />
    );
}
