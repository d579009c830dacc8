import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function FilteredHistoryScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="FilteredHistory" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
