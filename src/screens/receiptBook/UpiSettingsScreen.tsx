import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function UpiSettingsScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="UpiSettings" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
