import { createContext } from '../context.ts';
import { assertDatabaseReachable, SYSTEM_CLOCK } from '../production.ts';
import { parseSettings } from '../settings.ts';
import { runOperatorProcess } from './program.ts';

/** Commands store notifications for the server to deliver, so they need no gateway credentials. */
const CLOSED_GATEWAY = {
  send: () => Promise.reject(new Error('An operator command must not call a gateway')),
};

await runOperatorProcess(process.env, async () => {
  const context = createContext(parseSettings(process.env), {
    clock: SYSTEM_CLOCK,
    smsService: CLOSED_GATEWAY,
    pushSender: CLOSED_GATEWAY,
    mailService: null,
  });
  await assertDatabaseReachable(context);
  return context;
});
