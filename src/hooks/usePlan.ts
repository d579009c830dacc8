import {getIstDateKey} from '../../domain/istDate';
import {countRemainingReceipts, isPlanActive, isPlanExpiring} from '../../domain/plan';
import {useNowMs} from './useClock';
import {useDateFormat} from './useDateFormat';
import {useOrganization} from './useOrganization';

interface Plan {
  isActive: boolean;
  isExpiring: boolean;
  isLimitReached: boolean;
  /** The formatted day on which the plan ends or ended. Null if the organization has no expiry. */
  expiryDate: string | null;
}

export function usePlan(): Plan {
  const {organization} = useOrganization();
  const {formatDay} = useDateFormat();
  const nowMs = useNowMs();
  const {planExpiresAt} = organization;
  return {
    isActive: isPlanActive(organization, nowMs),
    isExpiring: isPlanExpiring(organization, nowMs),
    isLimitReached: countRemainingReceipts(organization, nowMs) === 0,
    expiryDate: planExpiresAt === null ? null : formatDay(getIstDateKey(planExpiresAt)),
  };
}
