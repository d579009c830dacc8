import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function OrganizationDetailsScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="OrganizationDetails" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
