import pg from 'pg';

type ReleaseClient = (error?: Error | boolean) => void;
type ConnectCallback = (
  error: Error | undefined,
  client: pg.PoolClient | undefined,
  releaseClient: ReleaseClient,
) => void;

/**
 * Ignores a repeated call of the release function that `connect` passes to its callback.
 * graphile-worker 0.17 calls it twice if a runner stops while its LISTEN fails, and pg's error
 * would be an unhandled rejection that ends the process.
 */
export class IdempotentReleasePool extends pg.Pool {
  override connect(): Promise<pg.PoolClient>;
  override connect(callback: ConnectCallback): void;
  override connect(callback?: ConnectCallback): Promise<pg.PoolClient> | void {
    if (!callback) return super.connect();
    let isReleased = false;
    // A pool that has ended or timed out passes no release function.
    super.connect((error, client, releaseClient?: ReleaseClient) =>
      callback(error, client, (releaseError) => {
        if (!isReleased) releaseClient?.(releaseError);
        isReleased = true;
      }),
    );
  }
}
