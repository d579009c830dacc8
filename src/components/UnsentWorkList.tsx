import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {UnsentItemText} from '../hooks/useUnsentWork';
import {ListCard, ListRow} from './ui';

export function UnsentWorkList({items}: {items: UnsentItemText[]}): React.JSX.Element {
  return (
    <ListCard>
      {items.map(({title, details}, index) => (
        <ListRow key={index} icon={CloudOff} tone="warning" title={title} subtitle={details || undefined} />
      ))}
    </ListCard>
  );
}
