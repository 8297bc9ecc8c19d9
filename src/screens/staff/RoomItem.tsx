/** A staff item with what the player can do about it. Pain has no tick: it closes only on the body map. */
import UrgentSigns from '../../components/body/UrgentSigns';
import ItemCard from '../../components/staff/ItemCard';
import Tick from '../../components/staff/Tick';
import Button from '../../components/ui/Button';
import { useSettled } from '../../components/ui/useSettled';
import { useAction } from '../../hooks/useAction';
import { useRoutes } from '../../hooks/useRoutes';
import type { StaffItem } from '../../rules/staffItems';
import HelpQuestion from './HelpQuestion';

interface Props {
    item: StaffItem;
    onDone(done: boolean): Promise<void>;
}

export default function RoomItem({ item, onDone }: Props) {
    const routes = useRoutes();
    const settled = useSettled();
    const { run: setDone } = useAction(onDone);

    if (item.kind === 'pain') {
        return (
            <>
                <ItemCard item={item}>
                    <Button
                        kind="tonal"
                        label="Update it on the body map"
                        onPress={() => routes.navigate('BodyMap', { region: item.region, picked: true })}
                    />
                </ItemCard>
                {item.region && <UrgentSigns region={item.region} />}
            </>
        );
    }
    return (
        <ItemCard item={item}>
            <Tick
                label="Done for today"
                spoken={`Done for today: ${item.text}`}
                tone={item.role}
                ticked={item.done}
                disabled={!settled}
                onChange={setDone}
            />
            {item.done && item.upkeep && <HelpQuestion intervention={item.upkeep.intervention} />}
        </ItemCard>
    );
}
