import type { FileSharer } from '../../../app/src/types/adapters';

function downloadText(fileName: string, text: string, mimeType: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.click();
}

export const browserFileSharer: FileSharer = {
  shareCsv: async (fileName, content) => downloadText(fileName, content, 'text/csv'),
  // A page cannot print to a file, so this downloads the HTML that the phone would print.
  sharePdf: async (fileName, html) => downloadText(`${fileName}.html`, html, 'text/html'),
};
