export interface Clipboard {
  /** Empty when the clipboard holds no text or the user refuses the iOS paste prompt. */
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}
