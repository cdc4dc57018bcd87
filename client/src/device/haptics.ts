export type HapticKind = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface Haptics {
  playFeedback(kind: HapticKind): void;
}
