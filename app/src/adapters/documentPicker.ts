import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../types/adapters';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
/** Android's document providers disagree about the type of a .csv file. */
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const { assets } = await getDocumentAsync({
      type: [XLSX_MIME_TYPE, ...CSV_MIME_TYPES],
      copyToCacheDirectory: true,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    // A provider may omit the size, so it is read from the copy.
    return { uri: asset.uri, name: asset.name, byteCount: new File(asset.uri).size };
  },
};
