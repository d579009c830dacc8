import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function ReceiptDesignScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="ReceiptDesign" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
