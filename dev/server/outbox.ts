import type {
  ExternalServices,
  MailMessage,
  PushMessage,
  SmsMessage,
} from '@inlay/server/services';

/** Everything that the server has tried to send, oldest first. */
export interface Outbox {
  sms: SmsMessage[];
  push: PushMessage[];
  mail: MailMessage[];
}

export function createOutbox(): Outbox {
  return { sms: [], push: [], mail: [] };
}

/** Gateways that append to `outbox` and send nothing. */
export function createFakeGateways(outbox: Outbox): Omit<ExternalServices, 'clock'> {
  return {
    smsService: {
      send(message) {
        outbox.sms.push(message);
        return Promise.resolve();
      },
    },
    pushSender: {
      send(messages) {
        outbox.push.push(...messages);
        return Promise.resolve(messages.map(() => 'sent'));
      },
    },
    mailService: {
      send(message) {
        outbox.mail.push(message);
        return Promise.resolve();
      },
    },
  };
}
