import type { LayoutMode, Size } from '@/lib/layout';

/** `card` puts a small live card beside the title fields, on the occasion's wash. */
export type TitleLayout = 'card' | 'row' | 'column';

export interface EditorLayout {
  previewPosition: 'sheet' | 'right' | 'top';
  /** The preview pane's width when it is on the right, and its height when it is on top. */
  previewLength: number;
  /** The space between the panes that a hinge hides. */
  foldLength: number;
  titleLayout: TitleLayout;
  hasTwoColumns: boolean;
  /** The primary action sits in the header, and there is no footer. */
  hasCompactHeader: boolean;
  /** The header, the footer and the keyboard together would cover the form, as on a phone in landscape. */
  hidesBarsWhileTyping: boolean;
  /** What the save status calls the device. */
  deviceName: 'phone' | 'tablet';
}

interface EditorWindow extends Size {
  mode: LayoutMode;
  fold: { bounds: Size & { x: number; y: number } } | null;
}

const MIN_TABLET_FORM_WIDTH = 390;
const SHORT_WINDOW_MAX_HEIGHT = 500;
const TITLE_ROW_MIN_WIDTH = 520;
const WIDE_FORM_MIN_WIDTH = 660;

function getPanes({
  mode,
  fold,
  width,
}: EditorWindow): Pick<EditorLayout, 'previewPosition' | 'previewLength' | 'foldLength'> {
  if (mode === 'phone') return { previewPosition: 'sheet', previewLength: 0, foldLength: 0 };
  if (mode === 'tablet' || fold === null) {
    const previewLength = Math.min(width / 2, width - MIN_TABLET_FORM_WIDTH);
    return { previewPosition: 'right', previewLength, foldLength: 0 };
  }
  const { bounds } = fold;
  return mode === 'book'
    ? { previewPosition: 'right', previewLength: width - bounds.x - bounds.width, foldLength: bounds.width }
    : { previewPosition: 'top', previewLength: bounds.y, foldLength: bounds.height };
}

export function getEditorLayout(window: EditorWindow): EditorLayout {
  const panes = getPanes(window);
  const formWidth = window.width - (panes.previewPosition === 'right' ? panes.previewLength + panes.foldLength : 0);
  const isWideAndShort = panes.previewPosition === 'top' && formWidth >= WIDE_FORM_MIN_WIDTH;
  const isShortWindow = window.height < SHORT_WINDOW_MAX_HEIGHT;
  const paneTitleLayout = formWidth >= TITLE_ROW_MIN_WIDTH ? 'row' : 'column';
  return {
    ...panes,
    titleLayout: panes.previewPosition === 'sheet' ? 'card' : paneTitleLayout,
    hasTwoColumns: isWideAndShort,
    hasCompactHeader: isWideAndShort,
    hidesBarsWhileTyping: isShortWindow,
    deviceName: window.mode === 'tablet' && !isShortWindow ? 'tablet' : 'phone',
  };
}
