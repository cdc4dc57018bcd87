import { create } from 'zustand';

import type { DateTimeRequest } from '@/device/dateTimePicker';
import { nativePhotos } from '@/device/native/photos';

import type { SystemUi } from '../standIns/systemUi';
import { applyInputValue, formatInputValue } from './dateTimeInput';

export interface DialogContent {
  title: string;
  lines: string[];
  confirmLabel: string;
  cancelLabel?: string;
  input?: { type: 'date' | 'time'; label: string; defaultValue: string; min?: string };
}

export interface OpenDialog extends DialogContent {
  /** Receives the input's value on confirmation (empty without an input), and null on cancellation. */
  close(value: string | null): void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

async function openDialog(content: DialogContent): Promise<string | null> {
  const value = await new Promise<string | null>((close) => useDialogStore.setState({ dialog: { ...content, close } }));
  useDialogStore.setState({ dialog: null });
  return value;
}

async function requestConfirmation(content: DialogContent): Promise<boolean> {
  return (await openDialog(content)) !== null;
}

async function presentDateTimePicker(request: DateTimeRequest): Promise<Date | null> {
  const { mode, title, value, timeZone, minimumDate } = request;
  const inputValue = await openDialog({
    title: 'Date and time picker',
    lines: [`${title} (${timeZone})`],
    confirmLabel: 'Done',
    input: {
      type: mode,
      label: title,
      defaultValue: formatInputValue(value, mode, timeZone),
      min: mode === 'date' && minimumDate ? formatInputValue(minimumDate, mode, timeZone) : undefined,
    },
  });
  return inputValue ? applyInputValue(inputValue, request) : null;
}

export const browserSystemUi: SystemUi = {
  presentComposer: ({ channel, recipients, subject, body }) =>
    requestConfirmation({
      title: channel === 'sms' ? 'Text composer' : 'Mail composer',
      lines: [`To: ${recipients.join(', ')}`, ...(subject ? [`Subject: ${subject}`] : []), body],
      confirmLabel: 'Send',
    }),

  presentPermissionRequest: (resource) =>
    requestConfirmation({
      title: 'Permission request',
      lines: [`Festoon would like to access your ${resource}.`],
      confirmLabel: 'Allow',
      cancelLabel: 'Don’t allow',
    }),

  presentShareSheet: ({ content, fileName }) =>
    requestConfirmation({
      title: 'Share sheet',
      lines: fileName ? [fileName, content] : [content],
      confirmLabel: 'Share',
    }),

  presentDateTimePicker,

  // The image picker and manipulator have browser implementations: a file input and a canvas.
  presentPhotoPicker: nativePhotos.pickPhotos,

  async presentUrl(url) {
    await openDialog({ title: 'Another app', lines: [url], confirmLabel: 'Back to Festoon' });
  },
};
