/** Records a failure that the app recovers from by itself. */
export function logError(operation: string, error: unknown): void {
  console.warn(
    `${operation} failed:`,
    error instanceof Error ? error.message : error,
  );
}

/** Runs `task` to completion in the background, and logs its rejection. */
export function runInBackground(
  operation: string,
  task: Promise<unknown>,
): void {
  task.catch((error: unknown) => logError(operation, error));
}
