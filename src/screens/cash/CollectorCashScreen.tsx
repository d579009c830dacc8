import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function CollectorCashScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="CollectorCash" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
