import type { DocumentPicker, PickedDocument } from '../../app/src/types/adapters';
import type { FakeDisk } from './FakeDisk';

export class FakeDocumentPicker implements DocumentPicker {
  /** The file that the user selects. Null cancels. */
  selection: { name: string; content: string | Uint8Array } | null = null;

  constructor(private readonly disk: FakeDisk) {}

  async pickSpreadsheet(): Promise<PickedDocument | null> {
    if (!this.selection) return null;
    const { name, content } = this.selection;
    const uri = this.disk.createTemporaryFile(content, name.split('.').at(-1));
    return { uri, name, byteCount: this.disk.readBytes(uri).length };
  }
}
