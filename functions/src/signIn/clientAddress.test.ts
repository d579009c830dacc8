import {getClientAddress} from './clientAddress';

test('getClientAddress ignores the entries that the client supplied', () => {
  expect(getClientAddress({'x-forwarded-for': '198.51.100.1, 203.0.113.7'})).toBe('203.0.113.7');
});

test('getClientAddress reduces an IPv6 address to its /64 prefix', () => {
  expect(getClientAddress({'x-forwarded-for': '2001:db8:1:2:3:4:5:6'})).toBe('2001:db8:1:2');
});
