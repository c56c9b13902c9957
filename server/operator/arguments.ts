import {
  breakMinutesField,
  createIntegerField,
  dateField,
  idField,
  monthField,
  reasonField,
  timeField,
} from '@inlay/core/api/fields';
import { parsePhone } from '@inlay/core/input/phone';
import { InvalidArgumentError, Option } from 'commander';
import type { z } from 'zod';

const DEFAULT_ROW_LIMIT = 100;

function createArgumentParser<Value>(schema: z.ZodType<Value>) {
  return (text: string): Value => {
    const result = schema.safeParse(text.trim());
    if (result.success) return result.data;
    throw new InvalidArgumentError(`Value ${result.error.issues[0]?.message}.`);
  };
}

export const parseDateArgument = createArgumentParser(dateField);
export const parseMonthArgument = createArgumentParser(monthField);
export const parseTimeArgument = createArgumentParser(timeField);
export const parseMinutesArgument = createArgumentParser(breakMinutesField);
export const parseCountArgument = createArgumentParser(
  createIntegerField({ min: 1, max: 1_000_000 }),
);

export function parseIdArgument(text: string): string {
  const id = idField.safeParse(text.trim()).data;
  if (!id) throw new InvalidArgumentError('Value must be a UUID.');
  return id;
}

/** `id` is a user's or a clinic's. */
export type AccountReference = { id: string } | { phone: string };

export function parseAccountArgument(text: string): AccountReference {
  const id = idField.safeParse(text.trim()).data;
  if (id) return { id };
  const phone = parsePhone(text);
  if (phone) return { phone };
  throw new InvalidArgumentError(
    'Value must be a Japanese mobile number, a user id or a clinic id.',
  );
}

/** Commander calls the parser of a variadic argument once for each value. */
export function appendAccountArgument(text: string, previous: AccountReference[] = []) {
  return [...previous, parseAccountArgument(text)];
}

export const ACCOUNT_HELP = 'phone number, user id or clinic id';

export function createReasonOption(description: string): Option {
  return new Option('--reason <text>', description)
    .argParser(createArgumentParser(reasonField))
    .makeOptionMandatory();
}

export function createLimitOption(): Option {
  return new Option('--limit <count>', 'maximum number of rows in a table')
    .argParser(parseCountArgument)
    .default(DEFAULT_ROW_LIMIT);
}
