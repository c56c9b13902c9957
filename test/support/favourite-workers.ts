/** Creates a verified worker who is one of the clinic's favourites. */
export async function createFavouriteWorker(server, clinic, profile = {}) {
  const worker = await server.createWorker(profile);
  await server.runSql(
    'insert into favourites (clinic_id, worker_id, created_at) values ($1, $2, $3)',
    [clinic.clinicId, worker.userId, server.context.clock.now()],
  );
  return worker;
}
