/**
 * Resolves to the result of `startTask`, or to null at `deadline` (a `performance.now()` time).
 * After the deadline the task is not started.
 */
export async function runUntilDeadline<Result>(
  deadline: number,
  startTask: () => Promise<Result>,
): Promise<Result | null> {
  const remainingMs = deadline - performance.now();
  if (remainingMs <= 0) return null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), remainingMs);
  });
  return Promise.race([startTask(), timeout]).finally(() => clearTimeout(timer));
}
