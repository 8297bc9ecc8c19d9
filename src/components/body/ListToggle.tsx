/** Switches between the figure and the list of regions. */
import Button from '../ui/Button';

interface Props {
    listed: boolean;
    disabled?: boolean;
    onChange(listed: boolean): void;
}

export default function ListToggle({ listed, disabled, onChange }: Props) {
    return (
        <Button
            kind="text"
            icon={listed ? 'human' : 'format-list-bulleted'}
            label={listed ? 'Figure' : 'List'}
            disabled={disabled}
            onPress={() => onChange(!listed)}
        />
    );
}
