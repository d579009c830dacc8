import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function PendingScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="Pending" leading="none" />}>
      <ListSkeleton />
    </Screen>
  );
}
