import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function PrivacyScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="Privacy" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
