import type { FileSharing } from '../../lib/platform/types';

export interface SharedFile {
  fileName: string;
  /** The HTML of a PDF or the text of a CSV; null for an image. */
  content: string | null;
}

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles: SharedFile[] = [];
  /** While set, every operation rejects with it. */
  error: Error | null = null;

  sharePdf(fileName: string, html: string): Promise<void> {
    return this.shareFile({ fileName, content: html });
  }

  shareCsv(fileName: string, text: string): Promise<void> {
    return this.shareFile({ fileName, content: text });
  }

  shareViewImage(fileName: string): Promise<void> {
    return this.shareFile({ fileName, content: null });
  }

  private async shareFile(file: SharedFile): Promise<void> {
    if (this.error) throw this.error;
    this.sharedFiles.push(file);
  }
}
