import { loadSampleData } from '@inlay/dev/sample-data/index';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

test.each(['2027-01-31T23:50+09:00', '2027-03-01T00:05+09:00'])(
  'sample data loaded at %s has open postings in all 47 prefectures',
  async (now) => {
    server.setTime(now);
    await loadSampleData(server.context);
    expect(
      await server.runSql(`select distinct prefecture from postings where status = 'open'`),
    ).toHaveLength(47);
  },
);

test('a database in use gets no sample data', async () => {
  await server.createWorker();
  await loadSampleData(server.context);
  expect(await server.runSql('select id from users')).toHaveLength(1);
});
