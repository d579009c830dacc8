import type {StackScreenProps} from '../../navigation/types';
import {History} from './History';

export default function FilteredHistoryScreen({route}: StackScreenProps<'FilteredHistory'>): React.JSX.Element {
  return <History leading="back" initialFilter={route.params.filter} />;
}
