import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function ImportDonorsScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="ImportDonors" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
