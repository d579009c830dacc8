import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function UpgradeScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="Upgrade" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
