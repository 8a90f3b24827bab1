import type { FileSharer } from '../../app/src/types/adapters';
import { FaultInjector } from './FaultInjector';

export class FakeFileSharer implements FileSharer {
  readonly faults = new FaultInjector<keyof FileSharer>();
  /** The `content` of a PDF is its HTML source. */
  readonly sharedFiles: { fileName: string; content: string }[] = [];

  async shareCsv(fileName: string, content: string): Promise<void> {
    await this.faults.applyFaults('shareCsv', fileName);
    this.sharedFiles.push({ fileName, content });
  }

  async sharePdf(fileName: string, html: string): Promise<void> {
    await this.faults.applyFaults('sharePdf', fileName);
    this.sharedFiles.push({ fileName, content: html });
  }
}
