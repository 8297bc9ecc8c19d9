/** Links a club from the sharing switch, or another in place of the current one. */
import type { ScreenProps } from '../../models/routes';
import CodeStep from './CodeStep';

export default function ClubCodeScreen({ navigation }: ScreenProps<'ClubCode'>) {
    return (
        <CodeStep
            title="Link a club"
            onBack={navigation.goBack}
            onLinked={({ sharing }) => {
                if (!navigation.isFocused()) return;
                if (sharing) navigation.goBack();
                else navigation.replace('ClubSharing');
            }}
        />
    );
}
