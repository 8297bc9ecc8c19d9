/** The body card, which opens the body map. */
import BodyCard from '../../components/body/BodyCard';
import { useBodyState } from '../../hooks/useMarks';
import { useProfile } from '../../hooks/usePlayer';
import { useRoutes } from '../../hooks/useRoutes';

export default function BodySection() {
    const routes = useRoutes();
    return (
        <BodyCard
            figure={useProfile().profile.figure}
            body={useBodyState()}
            onPress={() => routes.navigate('BodyMap')}
        />
    );
}
