const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const MIN_MARKER = 0xffc0;
const MARKER_LENGTH = 2;
/** A marker and the 16-bit length of its segment. */
const SEGMENT_HEADER_LENGTH = 4;
/** APP1 (EXIF and XMP), APP13 (IPTC) and COM. The colour profile, in APP2, is not metadata. */
const METADATA_MARKERS = [0xffe1, 0xffed, 0xfffe];

/**
 * Returns a copy of a JPEG file without its metadata segments, or null if `bytes` is not a JPEG.
 * Re-encoding is not enough, because iOS's encoder writes EXIF and IPTC segments of its own.
 */
export function stripJpegMetadata(bytes: Uint8Array): Uint8Array<ArrayBuffer> | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length < MARKER_LENGTH || view.getUint16(0) !== START_OF_IMAGE) return null;

  const output = new Uint8Array(bytes.length);
  let outputLength = 0;
  function copyRange(start: number, end: number) {
    output.set(bytes.subarray(start, end), outputLength);
    outputLength += end - start;
  }

  copyRange(0, MARKER_LENGTH);
  let offset = MARKER_LENGTH;
  while (offset + SEGMENT_HEADER_LENGTH <= bytes.length) {
    const marker = view.getUint16(offset);
    if (marker === START_OF_SCAN) {
      copyRange(offset, bytes.length);
      return output.slice(0, outputLength);
    }
    const segmentEnd = offset + MARKER_LENGTH + view.getUint16(offset + MARKER_LENGTH);
    if (marker < MIN_MARKER || segmentEnd > bytes.length) return null;
    if (!METADATA_MARKERS.includes(marker)) copyRange(offset, segmentEnd);
    offset = segmentEnd;
  }
  return null;
}
