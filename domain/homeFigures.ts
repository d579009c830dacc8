import {addDays, type DateKey, type DateRange} from './istDate';
import {buildReport, type Report} from './report';
import type {Summary} from './summary';

const RECENT_DAY_COUNT = 30;

export interface DayReport extends Report {
  dateKey: DateKey;
}

export interface HomeFigures {
  event: Report;
  today: DayReport;
  recentRange: DateRange;
  recent: Report;
  /** One for each day of `recentRange`, oldest first. */
  recentDays: DayReport[];
}

export function getRecentRange(todayKey: DateKey): DateRange {
  return {startKey: addDays(todayKey, 1 - RECENT_DAY_COUNT), endKey: todayKey};
}

/** `daySummaries` can include days before the recent range if it was stored on an earlier day. */
export function buildHomeFigures(
  eventSummary: Summary | null,
  daySummaries: Summary[],
  todayKey: DateKey,
): HomeFigures {
  const recentRange = getRecentRange(todayKey);

  function buildDayReport(dateKey: DateKey): DayReport {
    return {dateKey, ...buildReport(daySummaries.filter(({periodKey}) => periodKey === dateKey))};
  }

  return {
    event: buildReport(eventSummary ? [eventSummary] : []),
    today: buildDayReport(todayKey),
    recentRange,
    recent: buildReport(daySummaries.filter(({periodKey}) => periodKey >= recentRange.startKey)),
    recentDays: Array.from({length: RECENT_DAY_COUNT}, (_, index) =>
      buildDayReport(addDays(recentRange.startKey, index)),
    ),
  };
}
