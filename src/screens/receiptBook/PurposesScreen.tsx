import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function PurposesScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="Purposes" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
