export class TimeoutError extends Error {}

/** Rejects if `operation` has not settled within `timeoutMs`. The operation is not cancelled. */
export async function awaitWithTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new TimeoutError(`No result within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([operation, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
