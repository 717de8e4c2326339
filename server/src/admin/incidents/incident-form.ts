import { z } from 'zod';
import { INCIDENT_TYPES, type Incident } from '../../db/schema/road-data.ts';
import type { AppContext } from '../../modules/context.ts';
import type { IncidentDraft } from '../../modules/staff/staff-incidents.ts';
import { getDistanceMeters } from '../../routing/geo.ts';
import { allowBlank, createTextSchema, parseForm, type FormState } from '../form-state.ts';
import { fillMissingLanguage, getDistinctFrench } from '../localized-fields.ts';
import { createPeriodSchema, toPeriodValues } from '../period-form.tsx';
import { formatPosition, positionSchema } from './position-picker.tsx';

// Wide enough for any region, and narrow enough to catch swapped coordinates.
const MAX_DISTANCE_METERS = 300_000;

const delaySchema = z
  .string()
  .regex(/^\d{1,3}$/, 'Enter a whole number of minutes.')
  .transform(Number);

export function parseIncidentForm(
  { region, clock }: AppContext,
  id: string,
  body: unknown,
): { draft: IncidentDraft | null; form: FormState } {
  const schema = createPeriodSchema(region.timeZone, clock.now())
    .safeExtend({
      type: z.enum(INCIDENT_TYPES, 'Choose a type.'),
      road: createTextSchema(100).refine(Boolean, 'Enter the name of the road.'),
      position: positionSchema.refine(
        (position) => getDistanceMeters(position, region.center) <= MAX_DISTANCE_METERS,
        'This point is outside the region. The latitude comes first.',
      ),
      delayMin: allowBlank(delaySchema),
      textEn: createTextSchema(500),
      textFr: createTextSchema(500),
    })
    .refine(({ textEn, textFr }) => textEn || textFr, {
      path: ['textEn'],
      error: 'Describe the incident in at least one language.',
      when: () => true,
    });

  const { data, form } = parseForm(schema, body);
  if (!data) return { draft: null, form };
  const { position, textEn, textFr, ...fields } = data;
  return { draft: { id, ...fields, ...position, text: fillMissingLanguage(textEn, textFr) }, form };
}

export function toIncidentForm(incident: Incident, timeZone: string): FormState {
  const { type, road, text, delayMin } = incident;
  return {
    values: {
      type,
      road,
      position: formatPosition(incident),
      delayMin: delayMin?.toString(),
      textEn: text.en,
      textFr: getDistinctFrench(text),
      ...toPeriodValues(incident, timeZone),
    },
  };
}
