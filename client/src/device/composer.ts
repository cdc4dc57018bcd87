/** `unconfirmed`: the composer opened, but the platform does not report whether the message was sent. */
export type ComposerResult = 'sent' | 'cancelled' | 'unconfirmed' | 'unavailable';

export interface TextMessage {
  recipients: string[];
  body: string;
}

export interface MailMessage {
  recipient: string;
  subject: string;
  body: string;
}

/** The system's SMS and mail composers. Only one can be open at a time. */
export interface Composer {
  canSendText(): Promise<boolean>;
  composeText(message: TextMessage): Promise<ComposerResult>;
  composeMail(message: MailMessage): Promise<ComposerResult>;
}
