import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function DraftsScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="Drafts" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
