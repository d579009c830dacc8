import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function CreateOrganizationScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="CreateOrganization" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
