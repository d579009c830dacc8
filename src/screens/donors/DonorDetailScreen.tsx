import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function DonorDetailScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="DonorDetail" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
