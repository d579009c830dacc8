import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function ReceiptScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="Receipt" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
