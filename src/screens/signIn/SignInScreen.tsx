import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function SignInScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="SignIn" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
