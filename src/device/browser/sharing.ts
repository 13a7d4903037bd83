import type { PrintableDocument, Sharing } from '../Device';
import { hold } from './heldBlobs';

const PRINT_FRAME_ID = 'print-frame';
const DOWNLOAD_START_MS = 60_000;

async function print({ name, html }: PrintableDocument): Promise<void> {
  // A frame stays until the next job, since a tablet's print dialog reads it after `print` returns.
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME_ID,
    title: name,
    srcdoc: html,
    sandbox: 'allow-same-origin allow-modals',
    style: 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden',
  });
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });

  // "Save as PDF" names the file after the page, not the frame.
  const { title } = document;
  document.title = name;
  frame.contentWindow?.print();
  document.title = title;
}

const follow = (href: string, name: string) =>
  Object.assign(document.createElement('a'), { href, download: name }).click();

function download(name: string, content: Blob): void {
  const { uri, release } = hold(content);
  follow(uri, name);
  setTimeout(release, DOWNLOAD_START_MS);
}

export const sharing: Sharing = {
  print,
  sharePdf: print,
  async shareFile({ name, mimeType, content }) {
    download(name, new Blob([content], { type: mimeType }));
  },
  async shareDownload({ name, url, headers }) {
    if (!headers) return follow(url, name);
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`The server answered ${response.status}`);
    download(name, await response.blob());
  },
};
