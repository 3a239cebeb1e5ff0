import { captureRef } from 'react-native-view-shot';

import type { FileSharing } from '../../lib/platform/types';

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** A browser has no share sheet, so it downloads a file or offers to print it. */
export const browserFileSharing: FileSharing = {
  async sharePdf(fileName, html) {
    const frame = Object.assign(document.createElement('iframe'), {
      title: fileName,
      srcdoc: html,
      hidden: true,
    });
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    });
    document.body.append(frame);
  },

  async shareCsv(fileName, text) {
    downloadFile(fileName, URL.createObjectURL(new Blob([text], { type: 'text/csv' })));
  },

  async shareViewImage(fileName, view) {
    downloadFile(fileName, await captureRef(view, { format: 'png', result: 'data-uri' }));
  },
};
