/** The body card, which opens the body map on the side of the latest mark. */
import BodyCard from '../../components/body/BodyCard';
import { useBodyState, useOpenMarks } from '../../hooks/useMarks';
import { useProfile } from '../../hooks/usePlayer';
import { useRoutes } from '../../hooks/useRoutes';

export default function BodySection() {
    const routes = useRoutes();
    const [latest] = useOpenMarks();
    const open = () => routes.navigate('BodyMap', { region: latest?.region });
    return <BodyCard figure={useProfile().profile.figure} body={useBodyState()} onPress={open} />;
}
