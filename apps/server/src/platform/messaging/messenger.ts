export type MessageChannel = 'phone' | 'email';

export interface Message {
  /** An E.164 number or an email address. */
  to: string;
  /** Used by email only. */
  subject: string;
  text: string;
}

/** A sender for each channel that is set up. A sender rejects when the message did not leave. */
export type Messenger = Partial<Record<MessageChannel, (message: Message) => Promise<void>>>;
