export function buildSegment(marker: number, content: string): Buffer {
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(content.length + 2, 2);
  return Buffer.concat([header, Buffer.from(content, 'latin1')]);
}

export const EXIF_SEGMENT = buildSegment(0xe1, 'Exif\0\0MM\0*');

/** Returns a file with the structure of a JPEG. Its scan data is not a decodable image. */
export function buildJpeg({ segments = [] as Buffer[], scanData = 'pixels' } = {}): Buffer {
  return Buffer.concat([
    Buffer.from([0xff, 0xd8]),
    buildSegment(0xe0, 'JFIF\0'),
    ...segments,
    buildSegment(0xda, ''),
    Buffer.from(scanData),
    Buffer.from([0xff, 0xd9]),
  ]);
}
