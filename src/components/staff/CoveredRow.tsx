/** What the staff say when no item is open. */
import Row from '../ui/Row';

interface Props {
    detail?: string;
    onPress?(): void;
}

export default function CoveredRow({ detail = 'Nothing needs you', onPress }: Props) {
    return <Row icon="check" tone="medical" title="Today is covered" detail={detail} onPress={onPress} />;
}
