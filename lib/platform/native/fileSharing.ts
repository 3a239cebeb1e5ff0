import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { PAGE_MARGIN_PT } from '../../report/reportStyles';
import type { FileSharing } from '../types';

const EXPORT_DIRECTORY_NAME = 'exports';
const PDF_MARGINS = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
};

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
};

/**
 * Exports hold health data, but the receiving app may read one after the share sheet has closed.
 * They are therefore deleted at the next export or launch.
 */
export function deleteExportedFiles(): void {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

function prepareFile(fileName: string): File {
  deleteExportedFiles();
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create();
  return new File(directory, fileName);
}

async function shareTemporaryFile(uri: string, fileName: string, type: keyof typeof FILE_TYPES) {
  const file = prepareFile(fileName);
  await new File(uri).move(file);
  await shareAsync(file.uri, FILE_TYPES[type]);
}

export const systemFileSharing: FileSharing = {
  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS });
    await shareTemporaryFile(uri, fileName, 'pdf');
  },

  async shareCsv(fileName, text) {
    const file = prepareFile(fileName);
    file.write(text);
    await shareAsync(file.uri, FILE_TYPES.csv);
  },

  async shareViewImage(fileName, view) {
    const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // iOS returns a bare path, and Android a file URI.
    await shareTemporaryFile(path.startsWith('file:') ? path : `file://${path}`, fileName, 'png');
  },
};
