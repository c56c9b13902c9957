import type { PushData } from '@inlay/core/api/notifications';
import type { DevicePlatform } from '@inlay/core/rules/enums';

export interface Clock {
  now(): Date;
}

export interface SmsMessage {
  /** E.164, such as `+819012345678`. */
  phone: string;
  text: string;
}

export interface SmsService {
  /** Resolves once the gateway has accepted the message, and rejects otherwise. */
  send(message: SmsMessage): Promise<void>;
}

export interface PushMessage {
  token: string;
  platform: DevicePlatform;
  title: string;
  body: string;
  data: PushData;
  /** The same on every attempt. As the `apns-collapse-id` header, it makes a repeat show once. */
  collapseId: string;
  /** The complete APNs payload (iOS) or FCM v1 message (Android), ready to send. */
  payload: Record<string, unknown>;
}

export type PushResult = 'sent' | 'dead_token' | 'retry';

export interface PushSender {
  /**
   * Resolves with one result for each message, in order. A rejection, or no result within 15 s,
   * retries the whole batch. A batch holds the messages of at most 500 notifications.
   */
  send(messages: PushMessage[]): Promise<PushResult[]>;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailService {
  send(message: MailMessage): Promise<void>;
}

/** What an entry point hands to the server. */
export interface ExternalServices {
  clock: Clock;
  smsService: SmsService;
  pushSender: PushSender;
  /** Null when no SMTP server is configured. */
  mailService: MailService | null;
}
