import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function AccessEndedScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="AccessEnded" leading="none" />}>
      <ListSkeleton />
    </Screen>
  );
}
