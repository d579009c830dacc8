import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function ProfileScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="Profile" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
