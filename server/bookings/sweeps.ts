import type { AppContext } from '../context.ts';
import { processInBatches } from '../db/batches.ts';
import { APPLICATION_COLUMNS } from './locks.ts';
import { expireApplications } from './outcomes.ts';

export function expireUnansweredApplications({ db, clock }: AppContext): Promise<void> {
  return processInBatches((batchSize) =>
    db.transaction().execute(async (trx) => {
      const now = clock.now();
      const applications = await trx
        .selectFrom('applications')
        .select(APPLICATION_COLUMNS)
        .where('status', '=', 'applied')
        .where('expiresAt', '<=', now.toISOString())
        .limit(batchSize)
        .forNoKeyUpdate()
        .skipLocked()
        .execute();
      await expireApplications(trx, applications, 'deadline', now);
      return applications.length;
    }),
  );
}
