import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function CashInHandScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="CashInHand" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
