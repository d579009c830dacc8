import type {LucideIcon} from 'lucide-react-native';
import {ListCard, ListRow, Sheet, type SheetProps} from '../../components/ui';
import type {Tone} from '../../theme';

export interface SheetAction {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
  onPress(): void;
}

/** A menu. Choosing an action closes it. */
export function ActionSheet({actions, ...sheetProps}: SheetProps & {actions: SheetAction[]}): React.JSX.Element {
  function handlePress(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {actions.map(action => (
          <ListRow key={action.title} {...action} onPress={() => handlePress(action)} />
        ))}
      </ListCard>
    </Sheet>
  );
}
