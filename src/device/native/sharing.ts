import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { PrintableDocument, Sharing } from '../Device';
import { scratchFile } from './scratch';

const POINTS_PER_INCH = 72;
const US_LETTER = { width: 8.5, height: 11, margin: 0.6 };

async function toPdf({ name, html, page = US_LETTER }: PrintableDocument): Promise<File> {
  const margin = Math.round((page.margin ?? 0) * POINTS_PER_INCH);
  const { uri } = await printToFileAsync({
    html,
    width: Math.round(page.width * POINTS_PER_INCH),
    height: Math.round(page.height * POINTS_PER_INCH),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android's WebView otherwise applies the system font scale, and text overflows its label.
    textZoom: 100,
  });
  const file = scratchFile(`${name}.pdf`);
  await new File(uri).move(file);
  return file;
}

const share = ({ uri, name }: File, mimeType: string) =>
  shareAsync(uri, { mimeType, dialogTitle: name });

/** iOS reports a print dialog that was closed without printing as an error. */
const wasCancelled = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';

export const sharing: Sharing = {
  async print(document) {
    const { uri } = await toPdf(document);
    await printAsync({ uri }).catch((error: unknown) => {
      if (!wasCancelled(error)) throw error;
    });
  },
  sharePdf: async (document) => share(await toPdf(document), 'application/pdf'),
  async shareFile({ name, mimeType, content }) {
    const file = scratchFile(name);
    file.write(content);
    await share(file, mimeType);
  },
  async shareDownload({ name, mimeType, url, headers }) {
    await share(await File.downloadFileAsync(url, scratchFile(name), { headers }), mimeType);
  },
};
