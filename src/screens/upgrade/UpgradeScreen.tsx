import {useOrganization} from '../../hooks/useOrganization';
import {MemberUpgradeView} from './MemberUpgradeView';
import {OwnerUpgradeView} from './OwnerUpgradeView';

export default function UpgradeScreen(): React.JSX.Element {
  return useOrganization().isOwner ? <OwnerUpgradeView /> : <MemberUpgradeView />;
}
