import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function NewReceiptScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="NewReceipt" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
