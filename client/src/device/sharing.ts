/**
 * `shared`: the user chose a target app; no platform reports delivery.
 * `unconfirmed`: the share sheet opened, but the platform does not report whether the user chose one.
 */
export type ShareResult = 'shared' | 'cancelled' | 'unconfirmed';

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
