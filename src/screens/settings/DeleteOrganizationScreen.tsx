import {useOrganization} from '../../hooks/useOrganization';
import {DeleteOrganizationForm} from './DeleteOrganizationForm';
import {ScheduledDeletion} from './ScheduledDeletion';

export default function DeleteOrganizationScreen(): React.JSX.Element {
  const {deletionDueAt} = useOrganization().organization;
  return deletionDueAt === null ? <DeleteOrganizationForm /> : <ScheduledDeletion dueAtMs={deletionDueAt} />;
}
