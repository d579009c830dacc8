import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function PendingFormScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="PendingForm" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
