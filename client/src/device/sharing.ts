/** `shared` means that the user chose a target app; no platform reports delivery. */
export type ShareResult = 'shared' | 'cancelled';

export interface SharedFile {
  /** With its extension and without a directory. */
  fileName: string;
  mimeType: string;
  content: string;
}

export interface Sharing {
  shareText(text: string): Promise<ShareResult>;
  shareFile(file: SharedFile): Promise<ShareResult>;
}
