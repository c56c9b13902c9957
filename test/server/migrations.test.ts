import { createDatabase, dropDatabase } from '@inlay/dev/database';
import { migrateDatabase } from '@inlay/server/db/migrate';
import { MIGRATION_SCRIPTS } from '@inlay/server/db/migrations/index';
import { listPostingDetails } from '@inlay/server/postings/details';
import { expect, onTestFinished, test } from 'vitest';
import { bindBuilders } from '../support/builders.ts';
import { generateDatabaseUrl } from '../support/database-url.ts';
import { createTestContext } from '../support/server-controls.ts';

const FIRST_RELEASE_SCRIPTS = Object.fromEntries(
  Object.entries(MIGRATION_SCRIPTS).filter(([name]) => name <= '012-operator'),
);

test("a booking stored under the first release's schema survives the later migrations", async () => {
  const databaseUrl = generateDatabaseUrl();
  await createDatabase(databaseUrl);
  const context = createTestContext({ DATABASE_URL: databaseUrl });
  onTestFinished(async () => {
    await context.pool.end();
    await dropDatabase(databaseUrl);
  });
  await migrateDatabase(databaseUrl, FIRST_RELEASE_SCRIPTS);
  const builders = bindBuilders(() => context);
  const worker = await builders.createWorker();
  const posting = await builders.createPosting(await builders.createClinic());
  const shift = await builders.createShift(worker, posting);

  await migrateDatabase(databaseUrl);

  expect(await listPostingDetails(context, worker.userId, [posting.id])).toMatchObject([
    { id: posting.id, shiftId: shift.id, application: { id: shift.applicationId } },
  ]);
});
