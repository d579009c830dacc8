import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function ReportsScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="Reports" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
