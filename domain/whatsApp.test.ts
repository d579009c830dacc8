import {buildWhatsAppUrl} from './whatsApp';

test('buildWhatsAppUrl adds the country code and keeps URL syntax in the text as text', () => {
  expect(buildWhatsAppUrl('9876543210', 'A&B #7\n₹5+')).toBe(
    'https://wa.me/919876543210?text=A%26B%20%237%0A%E2%82%B95%2B',
  );
});
