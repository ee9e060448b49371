import { z } from 'zod/v3';
import { MAX_NOTE_LENGTH } from '../../core/ioc/limits';
import { parseIndicator } from '../../core/ioc/parseIndicator';
import { IOC_TYPES } from '../../core/model/ioc';
import type { IocEntry } from '../../core/model/iocList';

// Each input's rules are declared once here, for the forms and for the services.

export const MAX_LIST_NAME_LENGTH = 60;

export const listNameSchema = z
  .string()
  .transform((name) => name.replace(/\s+/g, ' ').trim())
  .pipe(
    z
      .string()
      .min(1, 'Give the list a name.')
      .max(MAX_LIST_NAME_LENGTH, `Use at most ${MAX_LIST_NAME_LENGTH} characters.`),
  );

export const listFormSchema = z.object({ name: listNameSchema });

export const iocEntrySchema = z
  .object({
    /** Null infers the type from `value`. */
    type: z.enum(IOC_TYPES).nullable(),
    value: z.string().trim().regex(/^.*$/, 'Enter one value at a time. To add many, import a file.'),
    note: z.string().trim().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`),
  })
  .transform(({ type, value, note }, context) => {
    const result = parseIndicator(value, type ?? undefined);
    if ('indicator' in result) return { ...result.indicator, note: note || null };
    context.addIssue({ code: 'custom', path: ['value'], message: result.reason });
    return z.NEVER;
  });

export type IocEntryInput = z.input<typeof iocEntrySchema>;

export function convertToEntryInput({ type, value, note }: IocEntry): IocEntryInput {
  return { type, value, note: note ?? '' };
}
