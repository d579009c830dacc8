import {buildReceipt} from '../../../test/support/buildReceipt';
import {groupByDay} from './groupByDay';

const aprilReceipt = buildReceipt({issuedAt: Date.parse('2027-03-31T18:30:00Z'), amountPaise: 50_100});
const marchReceipt = buildReceipt({issuedAt: Date.parse('2027-03-31T18:29:59Z'), amountPaise: 10_100});

test('a day ends at IST midnight', () => {
  expect(groupByDay([aprilReceipt, marchReceipt], false)).toEqual([
    {dateKey: '2027-04-01', totalPaise: 50_100},
    aprilReceipt,
    {dateKey: '2027-03-31', totalPaise: 10_100},
    marchReceipt,
  ]);
});

test('a day total excludes cancelled receipts', () => {
  const [day] = groupByDay([aprilReceipt, {...aprilReceipt, status: 'cancelled'}], false);

  expect(day.totalPaise).toBe(50_100);
});

test('the last loaded day has no total while another page follows', () => {
  const days = groupByDay([aprilReceipt, marchReceipt], true).filter(item => item.dateKey);

  expect(days.map(({totalPaise}) => totalPaise)).toEqual([50_100, null]);
});
