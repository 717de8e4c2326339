import { capitalize } from 'es-toolkit';
import type { JSX } from 'preact';
import { INCIDENT_TYPES, type Incident } from '../../db/schema/road-data.ts';
import type { AppContext } from '../../modules/context.ts';
import { FormActions, LinkButton } from '../components/buttons.tsx';
import { Badge, Card, Columns, EmptyState, Notice, type Tone } from '../components/content.tsx';
import { ChoiceGroup, TextAreaField, TextField } from '../components/fields.tsx';
import { Form } from '../components/form.tsx';
import { Page } from '../components/page.tsx';
import { RowActions } from '../components/row-actions.tsx';
import { Table } from '../components/table.tsx';
import type { FormState } from '../form-state.ts';
import { PeriodFields, PeriodText } from '../period-form.tsx';
import { PositionPicker } from './position-picker.tsx';

const TYPE_TONES: Record<Incident['type'], Tone> = {
  accident: 'danger',
  closure: 'danger',
  roadworks: 'warning',
  congestion: 'warning',
  hazard: 'warning',
  event: 'brand',
};

interface FormPageProps {
  id: string;
  form: FormState;
  isPublished: boolean;
  geocoder: AppContext['geocoder'];
  warning?: string;
}

export function IncidentListPage({ incidents }: { incidents: Incident[] }): JSX.Element {
  return (
    <Page
      title="Road incidents"
      description="Current and planned markers on the traffic map."
      actions={
        <LinkButton href="/admin/incidents/new" icon="mdiPlus">
          New incident
        </LinkButton>
      }
    >
      <Card>
        <Table
          rows={incidents}
          columns={[
            {
              header: 'Road',
              renderCell: ({ road, text }) => (
                <>
                  <strong>{road}</strong>
                  <small>{text.en}</small>
                </>
              ),
            },
            {
              header: 'Type',
              renderCell: ({ type }) => <Badge tone={TYPE_TONES[type]}>{capitalize(type)}</Badge>,
            },
            { header: 'Period', renderCell: (incident) => <PeriodText period={incident} /> },
            {
              renderCell: (incident) => <IncidentActions {...incident} />,
            },
          ]}
          empty={
            <EmptyState icon="mdiRoadVariant" title="No incidents">
              Publish an accident, roadworks or a closure to mark it on the traffic map.
            </EmptyState>
          }
        />
      </Card>
    </Page>
  );
}

export function IncidentFormPage({
  id,
  form,
  isPublished,
  geocoder,
  warning,
}: FormPageProps): JSX.Element {
  return (
    <Page
      title={isPublished ? 'Edit incident' : 'New incident'}
      parent={{ label: 'Road incidents', path: '/admin/incidents' }}
    >
      {warning && <Notice tone="warning">{warning}</Notice>}
      <Form action={`/admin/incidents/${id}`} state={form} confirmsDiscard>
        <Card title="What and where">
          <ChoiceGroup
            name="type"
            label="Type"
            type="radio"
            choices={INCIDENT_TYPES.map((value) => ({ value, label: capitalize(value) }))}
          />
          <Columns>
            <TextField
              name="road"
              label="Road"
              hint="As travellers know it, with the direction if it matters."
            />
            <TextField name="delayMin" label="Delay in minutes (optional)" inputMode="numeric" />
          </Columns>
          <PositionPicker geocoder={geocoder} />
        </Card>
        <Card title="Message" action={<small>An empty field uses the other language’s text</small>}>
          <Columns>
            <TextAreaField name="textEn" label="Details in English" />
            <TextAreaField name="textFr" label="Details in French" />
          </Columns>
        </Card>
        <PeriodFields />
        <FormActions
          submitLabel={isPublished ? 'Save changes' : 'Publish'}
          cancelPath="/admin/incidents"
        />
      </Form>
    </Page>
  );
}

function IncidentActions({ id, source, road }: Incident): JSX.Element {
  if (source === 'ingest') return <small>From the road operator</small>;
  return (
    <RowActions
      subject={road}
      edit={{ label: 'Edit', path: `/admin/incidents/${id}/edit` }}
      remove={{
        label: 'End',
        path: `/admin/incidents/${id}/end`,
        confirmation: `End the incident on ${road} now?`,
      }}
    />
  );
}
