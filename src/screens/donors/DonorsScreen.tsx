import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function DonorsScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="Donors" leading="none" />}>
      <ListSkeleton />
    </Screen>
  );
}
