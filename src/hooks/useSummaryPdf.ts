import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {DateKey, DateRange} from '../../domain/istDate';
import {getPeriodRange, type ReceiptPeriod} from '../../domain/receiptFilter';
import type {Report} from '../../domain/report';
import {sanitizeFileName} from '../services/documents/fileName';
import {printDocument} from '../services/documents/printDocument';
import {renderSummaryPage} from '../services/documents/summaryPage';
import {removeIfPurged} from '../services/storage/removeIfPurged';
import {useTodayKey} from './useClock';
import {useEventsQuery} from './useEvents';
import {useMediaUri} from './useMedia';
import {useOrganization} from './useOrganization';
import {usePlatform} from './usePlatform';
import {useLanguage} from './useSession';
import {useWorkspace} from './useWorkspace';

/** An event's range runs from its first receipt to its last. */
function getReportRange(period: ReceiptPeriod, {byDay}: Report, todayKey: DateKey): DateRange {
  return period.type === 'event'
    ? {startKey: byDay.at(-1)?.key ?? todayKey, endKey: byDay[0]?.key ?? todayKey}
    : getPeriodRange(period, todayKey);
}

/** Prints the one-page summary of `report`, and resolves to the file's path. */
export function useSummaryPdf(
  period: ReceiptPeriod,
  report: Report,
  fetchedAtMs: number,
): UseMutationResult<string, Error, void> {
  const platform = usePlatform();
  const workspace = useWorkspace();
  const {organization} = useOrganization();
  const logoUri = useMediaUri(organization.logoPath);
  const language = useLanguage();
  const range = getReportRange(period, report, useTodayKey());
  const event = useEventsQuery().data?.find(({id}) => period.type === 'event' && id === period.eventId);

  return useMutation({
    async mutationFn() {
      const document = renderSummaryPage({organization, logoUri, language, range, event, report, fetchedAtMs});
      const fileName = sanitizeFileName(`${document.title} ${range.startKey} ${range.endKey} ${organization.name}`);
      const filePath = await printDocument(platform, document, `${workspace.cacheDirectory}/${fileName}.pdf`);
      await removeIfPurged(platform.files, workspace, filePath);
      return filePath;
    },
  });
}
