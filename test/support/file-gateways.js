import { appendFile } from 'node:fs/promises';

// A GATEWAY_MODULE that appends each message to OUTBOX_FILE as one line of JSON.

function recordMessage(channel, message) {
  return appendFile(process.env.OUTBOX_FILE, `${JSON.stringify({ channel, ...message })}\n`);
}

export const smsService = { send: (message) => recordMessage('sms', message) };

export const pushSender = {
  async send(messages) {
    for (const message of messages) await recordMessage('push', message);
    return messages.map(() => 'sent');
  },
};
