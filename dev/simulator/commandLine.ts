import { z } from 'zod';

export function createPortSchema(
  defaultPort: number,
  minPort = 0,
): z.ZodType<number> {
  return z.coerce.number().int().min(minPort).max(65535).default(defaultPort);
}

/** Runs `command`; a failure prints its message and `usage`, and exits with 2. */
export function runCommand(usage: string, command: () => Promise<void>): void {
  command().catch((error: Error) => {
    const message =
      error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    console.error(`${message}\n\n${usage}`);
    process.exitCode = 2;
  });
}
