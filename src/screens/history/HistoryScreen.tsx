import {useOrganization} from '../../hooks/useOrganization';
import {History} from './History';

export default function HistoryScreen(): React.JSX.Element {
  const {currentEventId} = useOrganization().organization;
  return <History leading="none" defaultPeriod={{type: 'event', eventId: currentEventId}} />;
}
