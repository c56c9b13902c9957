/** Registers a device whose token is the account's user id, and returns the account. */
export async function registerDevice(server, account, overrides = {}) {
  const device = { token: account.userId, platform: 'android', ...overrides };
  const { status } = await server.request(account, 'POST', '/devices', device);
  if (status !== 200) throw new Error(`POST /devices answered status=${status}`);
  return account;
}

/** Runs the jobs that are due, and removes and returns the pushes sent so far. */
export async function collectPushes(server) {
  await server.runJobs();
  return server.context.outbox.push.splice(0);
}
