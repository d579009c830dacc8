import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getIstDateKey} from '../../domain/istDate';
import {getPeriodRange, type ReceiptPeriod} from '../../domain/receiptFilter';
import {useTodayKey} from '../hooks/useClock';
import {useDateFormat} from '../hooks/useDateFormat';
import {useEventsQuery} from '../hooks/useEvents';
import {useOrganization} from '../hooks/useOrganization';
import {DateSheet} from './DateSheet';
import {type Option, OptionSheet} from './ui';

type PeriodChoice = Exclude<ReceiptPeriod, {type: 'custom'}> | {type: 'custom'} | {type: 'allTime'};

interface PeriodSheetProps {
  isOpen: boolean;
  period: ReceiptPeriod | undefined;
  onSelect(period: ReceiptPeriod): void;
  /** Adds the choice "All time". */
  onClear?(): void;
  onClose(): void;
}

function getChoiceKey(choice: PeriodChoice): string {
  return choice.type === 'event' ? choice.eventId : choice.type;
}

export function PeriodSheet({isOpen, period, onSelect, onClear, onClose}: PeriodSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {formatRange} = useDateFormat();
  const todayKey = useTodayKey();
  const {currentEventId} = useOrganization().organization;
  const events = useEventsQuery().data ?? [];
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const customRange = period?.type === 'custom' ? period : null;

  function buildOption(type: Exclude<PeriodChoice['type'], 'event'>, description?: string): Option<PeriodChoice> {
    return {value: {type}, label: t(`history.periods.${type}`), description};
  }

  const options: Option<PeriodChoice>[] = [
    {
      value: {type: 'event', eventId: currentEventId},
      label: t('history.periods.thisEvent'),
      description: events.find(({id}) => id === currentEventId)?.name ?? undefined,
    },
    buildOption('today'),
    buildOption('yesterday'),
    buildOption('thisMonth'),
    buildOption('thisFinancialYear', formatRange(getPeriodRange({type: 'thisFinancialYear'}, todayKey))),
    buildOption('lastFinancialYear', formatRange(getPeriodRange({type: 'lastFinancialYear'}, todayKey))),
    buildOption('custom', customRange ? formatRange(customRange) : undefined),
    ...(onClear ? [buildOption('allTime')] : []),
    ...events
      .filter(({id}) => id !== currentEventId)
      .map<Option<PeriodChoice>>(({id, name, startedAt, endedAt}) => ({
        value: {type: 'event', eventId: id},
        label: name ?? t('history.periods.earlierEvent'),
        description: formatRange({startKey: getIstDateKey(startedAt), endKey: getIstDateKey(endedAt ?? startedAt)}),
      })),
  ];
  const selectedKey = getChoiceKey(period ?? {type: 'allTime'});

  function handleSelect(choice: PeriodChoice): void {
    if (choice.type === 'custom') {
      setIsCalendarOpen(true);
    } else if (choice.type === 'allTime') {
      onClear?.();
    } else {
      onSelect(choice);
    }
  }

  return (
    <>
      <OptionSheet
        isOpen={isOpen}
        title={t('history.filters.period')}
        options={options}
        selectedValue={options.find(({value}) => getChoiceKey(value) === selectedKey)?.value}
        onSelect={handleSelect}
        onClose={onClose}
      />
      <DateSheet
        mode="range"
        isOpen={isCalendarOpen}
        title={t('history.periods.custom')}
        value={customRange}
        maxKey={todayKey}
        onSelect={range => onSelect({...range, type: 'custom'})}
        onClose={() => setIsCalendarOpen(false)}
      />
    </>
  );
}
