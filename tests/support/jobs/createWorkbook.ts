import writeXlsxFile from 'write-excel-file/universal';

type Rows = (string | number | null)[][];

/** Resolves to the bytes of an .xlsx file. */
export async function createWorkbook(rowsBySheetName: Record<string, Rows>): Promise<Buffer> {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }));
  const blob = await writeXlsxFile(sheets).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}
