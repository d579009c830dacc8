import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function HistoryScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="History" leading="none" />}>
      <ListSkeleton />
    </Screen>
  );
}
