import {useInfiniteQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {ReceiptFilter} from '../../domain/receiptFilter';
import {iterateReceiptPages} from '../services/api/receipts';
import {buildExportPath} from '../services/documents/exportPath';
import {printRegisterVolume, type RegisterJob, type RegisterVolume} from '../services/documents/printRegisterVolume';
import {removeIfPurged} from '../services/storage/removeIfPurged';
import {useEventsQuery} from './useEvents';
import {useMediaUri} from './useMedia';
import {useOrganization} from './useOrganization';
import {usePeriodLabel} from './usePeriodLabel';
import {usePlatform} from './usePlatform';
import {useReceiptCriteria} from './useReceiptCriteria';
import {useLanguage} from './useSession';
import {useWorkspace} from './useWorkspace';

interface RegisterVolumes {
  volumes: RegisterVolume[];
  isComplete: boolean;
  /** Why printing has stopped, or null. */
  error: unknown;
  /** Continues with the volume that failed. */
  resumePrinting(): void;
}

/** Prints the register of `filter` one volume at a time, for as long as the caller is mounted. */
export function useRegisterVolumes(filter: ReceiptFilter): RegisterVolumes {
  const platform = usePlatform();
  const workspace = useWorkspace();
  const {organization} = useOrganization();
  const language = useLanguage();
  const logoUri = useMediaUri(organization.logoPath) ?? null;
  const criteria = useReceiptCriteria(filter);
  const periodLabel = usePeriodLabel(filter.period);
  const eventLabel = useEventsQuery().data?.find(({id}) => id === criteria.eventId)?.name ?? periodLabel;

  async function printNextVolume(previousVolume: RegisterVolume | null): Promise<RegisterVolume> {
    const job: RegisterJob = {
      organization,
      logoUri,
      language,
      criteria,
      eventLabel,
      basePath: buildExportPath(workspace.cacheDirectory, `${organization.receiptPrefix} register`, criteria),
      iteratePages: cursor => iterateReceiptPages(platform.firebase, workspace.orgId, criteria, cursor),
    };
    const volume = await printRegisterVolume(platform, job, previousVolume);
    await removeIfPurged(platform.files, workspace, volume.filePath);
    return volume;
  }

  const {data, error, hasNextPage, isFetching, fetchNextPage} = useInfiniteQuery({
    queryKey: ['register', criteria],
    queryFn: ({pageParam}) => printNextVolume(pageParam),
    initialPageParam: null as RegisterVolume | null,
    getNextPageParam: volume => (volume.nextCursor ? volume : null),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
  const volumes = data?.pages ?? [];

  const shouldContinue = hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (shouldContinue) {
      void fetchNextPage();
    }
  }, [shouldContinue, volumes.length, fetchNextPage]);

  return {
    volumes,
    isComplete: volumes.length > 0 && !hasNextPage,
    error: isFetching ? null : error,
    resumePrinting: fetchNextPage,
  };
}
