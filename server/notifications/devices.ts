import type { ParsedInput } from '@inlay/core/api/endpoint';
import type { registerDeviceEndpoint } from '@inlay/core/api/notifications';
import type { Session } from '../accounts/sessions.ts';
import type { Database } from '../db/connection.ts';

const MAX_DEVICES_PER_USER = 20;

/** Past `MAX_DEVICES_PER_USER`, the device that registered longest ago is dropped. */
export async function registerDevice(
  db: Database,
  session: Session,
  { token, platform }: ParsedInput<typeof registerDeviceEndpoint>['body'],
): Promise<void> {
  await db
    .insertInto('deviceTokens')
    .columns(['token', 'platform', 'userId', 'sessionId'])
    // Selects no row if the session has ended since the request was authenticated.
    .expression((eb) =>
      eb
        .selectFrom('sessions')
        .select([eb.val(token).as('token'), eb.val(platform).as('platform'), 'userId', 'id'])
        .where('id', '=', session.id)
        .forKeyShare(),
    )
    .onConflict((conflict) =>
      conflict.column('token').doUpdateSet((eb) => ({
        platform,
        userId: session.userId,
        sessionId: session.id,
        registrationSequence: eb.ref('excluded.registrationSequence'),
      })),
    )
    .execute();
  const excessTokens = db
    .selectFrom('deviceTokens')
    .select('token')
    .where('userId', '=', session.userId)
    .orderBy('registrationSequence', 'desc')
    .offset(MAX_DEVICES_PER_USER);
  await db.deleteFrom('deviceTokens').where('token', 'in', excessTokens).execute();
}
