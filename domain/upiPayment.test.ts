import {buildUpiPaymentUri} from './upiPayment';

test('buildUpiPaymentUri escapes the name and writes the amount in rupees', () => {
  expect(buildUpiPaymentUri({upiId: 'mandal@okbank', payeeName: 'A & B Trust', amountPaise: 100_150})).toBe(
    'upi://pay?pa=mandal@okbank&pn=A%20%26%20B%20Trust&am=1001.50&cu=INR',
  );
});
