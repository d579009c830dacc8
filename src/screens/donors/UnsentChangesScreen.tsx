import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function UnsentChangesScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="UnsentChanges" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
