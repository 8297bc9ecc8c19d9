/** The advice that goes with strong pain or a spot that keeps being flagged. */
import { PHYSIO_ADVICE } from '../../data/urgentSigns';
import Row from '../ui/Row';

export default function PhysioLine() {
    return <Row icon="medical-bag" tone="medical" title={PHYSIO_ADVICE} />;
}
