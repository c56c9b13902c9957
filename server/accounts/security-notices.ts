import { addHours, addMinutes } from 'date-fns';
import type { Selectable } from 'kysely';
import type { AppContext } from '../context.ts';
import { awaitWithTimeout } from '../timeout.ts';
import { sendMail, sendSms } from './delivery.ts';
import type { AccountTables, SecurityNoticeType } from './tables.ts';
import { formatNoticeMail, formatNoticeSms } from './texts.ts';
import { getUser } from './users.ts';

/** A slower delivery continues after the response. */
const MAX_DELIVERY_WAIT_MS = 1000;
const RETRY_INTERVAL_MINUTES = 5;
const RETRY_PERIOD_HOURS = 24;
const MAX_RETRIES_PER_SWEEP = 50;

type SecurityNotice = Selectable<AccountTables['securityNotices']>;

interface Contact {
  phone: string;
  email: string | null;
}

async function deliverNotice(context: AppContext, notice: SecurityNotice): Promise<void> {
  const { type, recipient, language } = notice;
  if (notice.channel === 'sms') {
    await sendSms(context, { phone: recipient, text: formatNoticeSms(type, language) });
  } else {
    const content = formatNoticeMail(type, language, context.settings.SUPPORT_URL);
    await sendMail(context, { ...content, to: recipient });
  }
  await context.db.deleteFrom('securityNotices').where('id', '=', notice.id).execute();
}

/** A notice that fails stays in its table for `retrySecurityNotices`. */
async function deliverNotices(context: AppContext, notices: SecurityNotice[]): Promise<void> {
  await Promise.allSettled(notices.map((notice) => deliverNotice(context, notice)));
}

/**
 * Tells the owner about a committed change, by SMS and at their e-mail address if they have one.
 * Never throws. Pass `formerContact` when the change replaced the phone or the address.
 */
export async function sendSecurityNotice(
  context: AppContext,
  userId: string,
  type: SecurityNoticeType,
  formerContact?: Contact,
): Promise<void> {
  try {
    const user = await getUser(context.db, userId);
    const { phone, email } = formerContact ?? user;
    const destinations: Pick<SecurityNotice, 'channel' | 'recipient'>[] = [
      { channel: 'sms', recipient: phone },
    ];
    if (email && context.mailService) destinations.push({ channel: 'mail', recipient: email });

    const now = context.clock.now();
    const sharedValues = {
      userId,
      type,
      language: user.language,
      retryAt: addMinutes(now, RETRY_INTERVAL_MINUTES),
      expiresAt: addHours(now, RETRY_PERIOD_HOURS),
    };
    const notices = await context.db
      .insertInto('securityNotices')
      .values(destinations.map((destination) => ({ ...sharedValues, ...destination })))
      .returningAll()
      .execute();
    await awaitWithTimeout(deliverNotices(context, notices), MAX_DELIVERY_WAIT_MS);
  } catch (error) {
    context.logger.warn(
      { err: error, type },
      'Security notice was not delivered before the response',
    );
  }
}

export async function retrySecurityNotices(context: AppContext): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const dueNoticeIds = db
    .selectFrom('securityNotices')
    .select('id')
    .where('retryAt', '<=', now.toISOString())
    .where('expiresAt', '>', now.toISOString())
    .orderBy('retryAt')
    .limit(MAX_RETRIES_PER_SWEEP)
    .forUpdate()
    .skipLocked();
  const notices = await db
    .updateTable('securityNotices')
    .set({ retryAt: addMinutes(now, RETRY_INTERVAL_MINUTES) })
    .where('id', 'in', dueNoticeIds)
    .returningAll()
    .execute();
  await deliverNotices(context, notices);
}
