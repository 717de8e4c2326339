import { max } from 'date-fns/max';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { JSX } from 'preact';
import { z } from 'zod';
import { Card, Columns, DateTime } from './components/content.tsx';
import { TextField } from './components/fields.tsx';
import {
  allowBlank,
  createLocalDateTimeSchema,
  formatLocalDateTime,
  type FormState,
} from './form-state.ts';
import { usePageContext } from './page-context.ts';

interface ActivePeriod {
  startAt: Date | null;
  endAt: Date | null;
}

/** The schema of PeriodFields. A blank start is the current minute, and a blank end is null. */
export function createPeriodSchema(
  timeZone: string,
  now: Date,
): z.ZodObject<{ startAt: z.ZodType<Date>; endAt: z.ZodType<Date | null> }> {
  const instantSchema = allowBlank(createLocalDateTimeSchema(timeZone));
  return z
    .object({
      startAt: instantSchema.transform((startAt) => startAt ?? startOfMinute(now)),
      endAt: instantSchema,
    })
    .refine(({ startAt, endAt }) => !endAt || endAt > max([startAt, now]), {
      path: ['endAt'],
      error: 'The end must be in the future and after the start.',
    });
}

export function toPeriodValues(
  { startAt, endAt }: ActivePeriod,
  timeZone: string,
): FormState['values'] {
  return {
    startAt: formatLocalDateTime(startAt, timeZone),
    endAt: formatLocalDateTime(endAt, timeZone),
  };
}

export function PeriodFields(): JSX.Element {
  const { region } = usePageContext();
  return (
    <Card title="Period" action={<small>{region.name} time</small>}>
      <Columns>
        <TextField
          name="startAt"
          label="Start"
          type="datetime-local"
          hint="Leave empty to start now."
        />
        <TextField
          name="endAt"
          label="End"
          type="datetime-local"
          hint="Leave empty if you don’t know yet."
        />
      </Columns>
    </Card>
  );
}

export function PeriodText({ period: { startAt, endAt } }: { period: ActivePeriod }): JSX.Element {
  return (
    <>
      {startAt ? <DateTime value={startAt} /> : 'In effect'}
      <small>until {endAt ? <DateTime value={endAt} /> : 'further notice'}</small>
    </>
  );
}
