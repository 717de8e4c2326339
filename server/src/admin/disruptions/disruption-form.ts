import { z } from 'zod';
import { DISRUPTION_SEVERITIES, type Disruption } from '../../db/schema/disruptions.ts';
import type { AppContext } from '../../modules/context.ts';
import type { DisruptionDraft } from '../../modules/disruptions/staff-disruptions.ts';
import { findStations } from '../../modules/disruptions/timetable-lookup.ts';
import { listStationLines } from '../../routing/timetable/lookups.ts';
import type { Timetable } from '../../routing/timetable/timetable.ts';
import {
  checkboxGroupSchema,
  checkboxSchema,
  createTextSchema,
  parseForm,
  type FormState,
} from '../form-state.ts';
import { fillMissingLanguage, getDistinctFrench } from '../localized-fields.ts';
import { createPeriodSchema, toPeriodValues } from '../period-form.tsx';

const titleSchema = createTextSchema(100);
const bodySchema = createTextSchema(2000);

interface DisruptionSubmission {
  draft: DisruptionDraft | null;
  shouldNotifyAgain: boolean;
  form: FormState;
}

export function parseDisruptionForm(
  { region, clock }: AppContext,
  id: string,
  body: unknown,
): DisruptionSubmission {
  const { lineIndexById, stationIndexById } = region.timetable;
  const schema = createPeriodSchema(region.timeZone, clock.now())
    .safeExtend({
      lineIds: checkboxGroupSchema
        .refine((ids) => ids.length > 0, 'Choose at least one line.')
        .refine(
          (ids) => ids.every((lineId) => lineIndexById.has(lineId)),
          'A line has left the timetable. Check the selection.',
        ),
      stopIds: checkboxGroupSchema.refine(
        (ids) => ids.every((stopId) => stationIndexById.has(stopId)),
        'A stop has left the timetable. Check the selection.',
      ),
      severity: z.enum(DISRUPTION_SEVERITIES, 'Choose a severity.'),
      titleEn: titleSchema,
      titleFr: titleSchema,
      bodyEn: bodySchema,
      bodyFr: bodySchema,
      shouldNotifyAgain: checkboxSchema,
    })
    .refine(({ titleEn, titleFr }) => titleEn || titleFr, {
      path: ['titleEn'],
      error: 'Enter a title in at least one language.',
      when: () => true,
    })
    .refine((selection) => isEveryStopServed(region.timetable, selection), {
      path: ['stopIds'],
      error: 'A stop isn’t served by any of these lines. Check the selection.',
    });

  const { data, form } = parseForm(schema, body);
  if (!data) return { draft: null, shouldNotifyAgain: false, form };
  const { titleEn, titleFr, bodyEn, bodyFr, shouldNotifyAgain, ...fields } = data;
  const texts = {
    title: fillMissingLanguage(titleEn, titleFr),
    body: fillMissingLanguage(bodyEn, bodyFr),
  };
  return { draft: { id, ...fields, ...texts }, shouldNotifyAgain, form };
}

export function toDisruptionForm(disruption: Disruption, timeZone: string): FormState {
  const { lineIds, stopIds, severity, title, body } = disruption;
  const texts = {
    titleEn: title.en,
    titleFr: getDistinctFrench(title),
    bodyEn: body.en,
    bodyFr: getDistinctFrench(body),
  };
  return {
    values: { lineIds, stopIds, severity, ...texts, ...toPeriodValues(disruption, timeZone) },
  };
}

/** Stops in different towns share names, so the wrong one is easy to pick. */
function isEveryStopServed(
  timetable: Timetable,
  { lineIds, stopIds }: Pick<Disruption, 'lineIds' | 'stopIds'>,
): boolean {
  return findStations(timetable, stopIds).every((station) =>
    listStationLines(timetable, station).some(({ id }) => lineIds.includes(id)),
  );
}
