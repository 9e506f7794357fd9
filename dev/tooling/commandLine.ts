import { Command, InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';

const FAILURE_EXIT_CODE = 2;

export const portSchema = z.int().min(0).max(65535);

export function createCommand(scriptName: string): Command {
  return new Command(`npm run ${scriptName} --`)
    .allowExcessArguments(false)
    .showHelpAfterError('Add --help to list the options.')
    .exitOverride(({ exitCode }) =>
      process.exit(exitCode === 0 ? 0 : FAILURE_EXIT_CODE),
    );
}

/** Returns an option whose argument must match `schema`. */
export function createOption(
  flags: string,
  description: string,
  schema: z.ZodType,
): Option {
  return new Option(flags, description).argParser((text) => {
    const result = schema.safeParse(text);
    if (!result.success) {
      throw new InvalidArgumentError(result.error.issues[0].message);
    }
    return result.data;
  });
}

/** Returns an option whose number must match `schema`. */
export function createNumberOption(
  flags: string,
  description: string,
  schema: z.ZodType,
  defaultValue: number,
): Option {
  const numberSchema = z
    .string()
    .regex(z.regexes.number, 'Expected a number')
    .transform((text): unknown => Number(text))
    .pipe(schema);
  return createOption(flags, description, numberSchema).default(defaultValue);
}

/** Prints the message of `error` without a stack, and sets the exit code. */
export function reportFailure(error: Error): void {
  console.error(`error: ${error.message}`);
  process.exitCode = FAILURE_EXIT_CODE;
}
