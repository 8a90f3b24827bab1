import type { ImageCompressor } from '../../app/src/types/adapters';
import type { FakeDisk } from './FakeDisk';
import { FaultInjector } from './FaultInjector';

const JPEG_START_MARKERS = [0xff, 0xd8, 0xff, 0xda];
const JPEG_END_MARKER = [0xff, 0xd9];

type CompressionOptions = Parameters<ImageCompressor['compressImage']>[1];

/** Wraps the source bytes in JPEG markers. It decodes no pixels. */
export class FakeImageCompressor implements ImageCompressor {
  readonly faults = new FaultInjector<keyof ImageCompressor>();
  readonly requestedOptions: CompressionOptions[] = [];

  constructor(private readonly disk: FakeDisk) {}

  async compressImage(uri: string, options: CompressionOptions): Promise<string> {
    await this.faults.applyFaults('compressImage', uri);
    this.requestedOptions.push(options);
    return this.disk.createTemporaryFile(
      Uint8Array.from([...JPEG_START_MARKERS, ...this.disk.readBytes(uri), ...JPEG_END_MARKER]),
    );
  }
}
