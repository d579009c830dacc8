import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function SettingsScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="Settings" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
