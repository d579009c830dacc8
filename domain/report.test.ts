import {buildHomeFigures} from './homeFigures';
import {buildReport, formatShare, narrowPeriod} from './report';

function buildDaySummary(dateKey, totalPaise, fields = {}) {
  const subtotal = {totalPaise, receiptCount: totalPaise === 0 ? 0 : 1};
  return {
    ...subtotal,
    periodKey: dateKey,
    cancelledPaise: 0,
    cancelledCount: 0,
    byDay: {[dateKey]: subtotal},
    byMode: {cash: subtotal},
    byCollector: {rohan: {...subtotal, name: 'Rohan'}},
    byPurpose: {hash: {...subtotal, name: 'Vargani'}},
    ...fields,
  };
}

test('buildReport sums days into months, newest first', () => {
  const report = buildReport([
    buildDaySummary('2027-03-01', 100),
    buildDaySummary('2027-03-31', 200),
    buildDaySummary('2027-04-01', 400),
  ]);

  expect(report.byMonth).toEqual([
    {key: '2027-04-01', totalPaise: 400, receiptCount: 1},
    {key: '2027-03-01', totalPaise: 300, receiptCount: 2},
  ]);
});

test('buildReport counts cancelled receipts apart and gives them no row', () => {
  const report = buildReport([buildDaySummary('2027-03-01', 0, {cancelledPaise: 50_100, cancelledCount: 1})]);

  expect(report).toMatchObject({
    cancelled: {totalPaise: 50_100, receiptCount: 1},
    byDay: [],
    byCollector: [],
    byPurpose: [],
  });
});

test('buildHomeFigures drops a stored day that has left the last 30 days', () => {
  const figures = buildHomeFigures(
    null,
    [buildDaySummary('2027-03-02', 100), buildDaySummary('2027-03-03', 200)],
    '2027-04-01',
  );

  expect(figures.recent.issued.totalPaise).toBe(200);
});

test.each([
  [1, 3, '33%'],
  [1, 1000, '<1%'],
  [0, 1000, '0%'],
  [0, 0, '0%'],
])('formatShare(%d, %d) is %s', (partPaise, totalPaise, expected) => {
  expect(formatShare(partPaise, totalPaise)).toBe(expected);
});

describe('narrowPeriod', () => {
  const march = {startKey: '2027-03-01', endKey: '2027-03-31'};

  test('keeps only the days of the month that the period covers', () => {
    const period = {type: 'custom', startKey: '2027-03-20', endKey: '2027-04-10'};

    expect(narrowPeriod(period, march, '2027-05-01')).toEqual({
      type: 'custom',
      startKey: '2027-03-20',
      endKey: '2027-03-31',
    });
  });

  test('keeps the event', () => {
    expect(narrowPeriod({type: 'event', eventId: 'first'}, march, '2027-05-01')).toEqual({
      type: 'event',
      eventId: 'first',
      range: march,
    });
  });
});
