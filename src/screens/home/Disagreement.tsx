/** Says so when how the player feels and what their data says do not agree. */
import Row from '../../components/ui/Row';
import { useAssessment } from '../../hooks/useReadiness';
import { disagreementOf } from '../../rules/verdict';

export default function Disagreement() {
    const disagreement = disagreementOf(useAssessment());
    return disagreement ? (
        <Row icon="scale-unbalanced" tone="amber" title="Feel and data disagree" detail={disagreement} />
    ) : null;
}
