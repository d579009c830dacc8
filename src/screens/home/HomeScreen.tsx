import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function HomeScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="Home" leading="none" />}>
      <ListSkeleton />
    </Screen>
  );
}
