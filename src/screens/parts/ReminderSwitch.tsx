/** The wind-down reminder's switch. It is on only while the reminder is scheduled and allowed to show. */
import Problem from '../../components/ui/Problem';
import Row from '../../components/ui/Row';
import { useAction } from '../../hooks/useAction';
import { useReminder, useWindDown } from '../../hooks/useWindDown';
import { isDaytime } from '../../rules/windDown';
import { clockText } from '../../utils/format';

export default function ReminderSwitch({ title }: { title: string }) {
    const { setFor, blocked, failed, turnOn, turnOff, openSettings } = useReminder();
    const { wakeTime } = useWindDown();
    const toggle = useAction((on: boolean) => (on ? turnOn(wakeTime) : turnOff()));
    const settings = useAction(openSettings);

    return (
        <>
            <Row
                icon="bell-outline"
                tone="recovery"
                title={title}
                detail={setFor ? `Every ${isDaytime(setFor) ? 'day' : 'night'}, around ${clockText(setFor)}` : 'Off'}
                toggle={{ on: setFor !== undefined, onChange: toggle.run }}
            />
            {blocked && (
                <Row
                    icon="bell-off-outline"
                    tone="amber"
                    title="Open system settings"
                    detail="Allow Limberday’s notifications there to get the reminder."
                    onPress={settings.run}
                />
            )}
            <Problem message={failed ? 'Your phone could not change the reminder. Try again.' : undefined} />
        </>
    );
}
