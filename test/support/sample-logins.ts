import { parsePhone } from '@inlay/core/input/phone';
import { loadSampleData } from '@inlay/dev/sample-data/index';
import { TEST_LOGINS, TEST_PASSWORD } from '@inlay/dev/test-logins';
import { createSession } from '@inlay/server/accounts/sessions';
import { findUserByPhone } from '@inlay/server/accounts/users';

export const LONG_WORKER_NAME = '勅使河原 アレクサンドラ 真理子 Montgomery-Featherstonehaugh';
export const LONG_CLINIC_NAME =
  '医療法人社団みほん会 東京駅前ファミリー・こども矯正デンタルクリニック 八重洲南口分院';

/** Loads the dev sample data and returns a signed-in account for `worker`, `clinic` or `newWorker`. */
export async function loadSampleLogin({ context }, loginName) {
  await loadSampleData(context);
  const user = await findUserByPhone(context.db, parsePhone(TEST_LOGINS[loginName].phone));
  const token = await createSession(context.db, user.id, context.clock.now());
  return { token, userId: user.id, phone: user.phone, password: TEST_PASSWORD };
}
