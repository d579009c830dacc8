import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function EventsScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="Events" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
