import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function DonorFormScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="DonorForm" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
