import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function InviteMemberScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="InviteMember" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
