import {buildFileBytes} from '../test/support/media';
import {findMediaViolation, mediaPathSchema, parseMediaPath} from './media';

test.each([
  ['a PNG as an image', buildFileBytes('png'), 'image', null],
  ['a JPEG as an image', buildFileBytes('jpeg'), 'image', null],
  ['a GIF as an image', buildFileBytes('gif'), 'image', 'MEDIA_NOT_AN_IMAGE'],
  ['an SVG as an image', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'image', 'MEDIA_NOT_AN_IMAGE'],
  ['a PDF as an image', buildFileBytes('pdf'), 'image', 'MEDIA_NOT_AN_IMAGE'],
  ['an empty file as an image', Buffer.alloc(0), 'image', 'MEDIA_NOT_AN_IMAGE'],
  ['a PDF as a PDF', buildFileBytes('pdf'), 'pdf', null],
  ['a PNG as a PDF', buildFileBytes('png'), 'pdf', 'MEDIA_NOT_A_PDF'],
  ['exactly 2 MB', buildFileBytes('png', 2_097_152), 'image', null],
  ['one byte over 2 MB', buildFileBytes('png', 2_097_153), 'image', 'MEDIA_TOO_LARGE'],
])('findMediaViolation checks %s', (_description, bytes, expectedType, expected) => {
  expect(findMediaViolation(bytes, expectedType)).toBe(expected);
});

test('parseMediaPath reads the receipt of an archived PDF', () => {
  expect(parseMediaPath('organizations/o1/media/receipt-r1')).toEqual({
    orgId: 'o1',
    mediaId: 'receipt-r1',
    receiptId: 'r1',
  });
});

test.each([
  'organizations/o1/receipts/r1',
  'organizations/o1/media/../members',
  'organizations/o1/media/logo/chunks/0',
  'organizations/o1/media/',
  'accounts/u1',
])('mediaPathSchema rejects %s', path => {
  expect(mediaPathSchema.safeParse(path).success).toBe(false);
});
