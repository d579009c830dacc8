import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function JoinOrganizationScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="JoinOrganization" leading="none" />}>
      <ListSkeleton />
    </Screen>
  );
}
