import { getDeviceServices } from '@/device/services';
import { getDefaultMessage, type MessageEvent } from '@/lib/send/messages';
import { dispatchQueueAction, type QueueKey, useSendQueue } from '@/store/sendQueues';

export interface SendMessage {
  text: string;
  defaultText: string;
  /** The host wrote the text before the event's title, time or place last changed. */
  isOutdated: boolean;
  saveText(text: string): void;
}

export function useSendMessage(key: QueueKey, event: MessageEvent): SendMessage {
  const { customMessage } = useSendQueue(key);
  const defaultText = getDefaultMessage(key.kind, event, getDeviceServices().locale);

  return {
    text: customMessage?.text ?? defaultText,
    defaultText,
    isOutdated: customMessage !== null && customMessage.defaultText !== defaultText,
    saveText(input) {
      const text = input.trim();
      const isDefault = text === '' || text === defaultText;
      dispatchQueueAction(key, { type: 'messageEdited', customMessage: isDefault ? null : { text, defaultText } });
    },
  };
}
