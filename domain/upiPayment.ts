interface UpiPayment {
  upiId: string;
  payeeName: string;
  amountPaise: number;
}

/** Returns the `upi://pay` URI that a QR code carries. The rules allow only URI-safe characters in `upiId`. */
export function buildUpiPaymentUri({upiId, payeeName, amountPaise}: UpiPayment): string {
  return `upi://pay?pa=${upiId}&pn=${encodeURIComponent(payeeName)}&am=${(amountPaise / 100).toFixed(2)}&cu=INR`;
}
