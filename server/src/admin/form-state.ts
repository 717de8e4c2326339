import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

const formValuesSchema = z.record(
  z.string(),
  z.union([z.string(), z.array(z.string())]).optional(),
);

/** What a form shows: the input as it was typed, and one error per field name. */
export interface FormState {
  values: z.infer<typeof formValuesSchema>;
  errors?: Record<string, string>;
  /** The values come from a request, so they are stored nowhere. */
  isSubmitted?: true;
}

/** `data` is null when the body is invalid; render `form` again to keep the input. */
export function parseForm<Data>(
  schema: z.ZodType<Data>,
  body: unknown,
): { data: Data | null; form: FormState } {
  const values = formValuesSchema.safeParse(body).data ?? {};
  const result = schema.safeParse(values);
  if (result.success) return { data: result.data, form: { values, isSubmitted: true } };
  const errors: Record<string, string> = {};
  for (const issue of result.error.issues) errors[String(issue.path[0])] ??= issue.message;
  return { data: null, form: { values, errors, isSubmitted: true } };
}

/** A browser omits an unchecked checkbox. */
export const checkboxSchema = z.string().optional().transform(Boolean);

/** A browser sends a checkbox group as nothing, one value or several. */
export const checkboxGroupSchema = z
  .union([z.string(), z.array(z.string())])
  .optional()
  .transform((value) => [...new Set([value ?? []].flat())]);

/** Trims the text and undoes the CRLF line breaks of form encoding. An absent field is empty. */
export function createTextSchema(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .trim()
    .overwrite((text) => text.replaceAll('\r\n', '\n'))
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .default('');
}

export function createRequiredTextSchema(maxLength: number): z.ZodType<string> {
  return createTextSchema(maxLength).refine(Boolean, 'Fill in this field.');
}

/** Reads the value of a `datetime-local` input in the region's time zone. */
export function createLocalDateTimeSchema(timeZone: string): z.ZodType<Date, string> {
  return z.iso
    .datetime({ local: true, precision: -1, error: 'Enter a date and a time.' })
    .refine((text) => text >= '2000' && text < '2200', 'Check the year.')
    .transform((text) => new Date(parseISO(text, { in: tz(timeZone) }).getTime()));
}

/** Reads an empty or absent field as null. */
export function allowBlank<Data>(schema: z.ZodType<Data>): z.ZodType<Data | null> {
  return z
    .string()
    .default('')
    .transform((text): unknown => text.trim() || null)
    .pipe(schema.nullable());
}

export function formatLocalDateTime(date: Date | null, timeZone: string): string {
  return date ? format(date, "yyyy-MM-dd'T'HH:mm", { in: tz(timeZone) }) : '';
}
