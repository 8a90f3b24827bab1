import { buildJpeg, buildSegment, EXIF_SEGMENT } from '../../../tests/support/buildJpeg';
import { stripJpegMetadata } from './jpeg';

test.each([
  ['EXIF', EXIF_SEGMENT],
  ['IPTC', buildSegment(0xed, 'Photoshop 3.0\0')],
  ['a comment', buildSegment(0xfe, 'Deniz')],
])('%s is removed', (_, segment) => {
  const bytes = stripJpegMetadata(buildJpeg({ segments: [segment] }));
  expect(Buffer.from(bytes)).toEqual(buildJpeg());
});

test('the colour profile is kept', () => {
  const file = buildJpeg({ segments: [buildSegment(0xe2, 'ICC_PROFILE\0')] });
  expect(Buffer.from(stripJpegMetadata(file))).toEqual(file);
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['a PNG', Buffer.from('89504e470d0a1a0a', 'hex')],
  ['a file that ends before its scan', buildJpeg().subarray(0, 9)],
  ['text after a JPEG signature', Buffer.from('\xff\xd8<html></html>', 'latin1')],
])('%s is not a JPEG', (_, file) => {
  expect(stripJpegMetadata(file)).toBeNull();
});
