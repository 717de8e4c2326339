import type { JSX } from 'preact';
import { DISRUPTION_SEVERITIES } from '../../db/schema/disruptions.ts';
import type { Timetable } from '../../routing/timetable/timetable.ts';
import { FormActions } from '../components/buttons.tsx';
import { Card, Columns, Notice } from '../components/content.tsx';
import { CheckboxField, ChoiceGroup, TextAreaField, TextField } from '../components/fields.tsx';
import { Form } from '../components/form.tsx';
import { Page } from '../components/page.tsx';
import type { FormState } from '../form-state.ts';
import { PeriodFields } from '../period-form.tsx';
import { SEVERITIES } from './badges.tsx';
import { LinePicker, StopPicker } from './pickers.tsx';

interface FormPageProps {
  id: string;
  form: FormState;
  timetable: Timetable;
  isPublished: boolean;
  warning?: string;
}

export function DisruptionFormPage({
  id,
  form,
  timetable,
  isPublished,
  warning,
}: FormPageProps): JSX.Element {
  const severityChoices = DISRUPTION_SEVERITIES.map((value) => ({ value, ...SEVERITIES[value] }));
  return (
    <Page
      title={isPublished ? 'Edit disruption' : 'New disruption'}
      parent={{ label: 'Disruptions', path: '/admin/disruptions' }}
    >
      {warning && <Notice tone="warning">{warning}</Notice>}
      <Form action={`/admin/disruptions/${id}/preview`} state={form} confirmsDiscard>
        <Card title="What is affected">
          <LinePicker timetable={timetable} />
          <StopPicker timetable={timetable} />
          <ChoiceGroup name="severity" label="Severity" type="radio" choices={severityChoices} />
        </Card>
        <MessageFields />
        <PeriodFields />
        {isPublished && (
          <CheckboxField
            name="shouldNotifyAgain"
            label="Notify travellers again"
            hint="Otherwise the change appears in the app without a push."
          />
        )}
        <FormActions submitLabel="Preview" cancelPath="/admin/disruptions" />
      </Form>
    </Page>
  );
}

function MessageFields(): JSX.Element {
  return (
    <Card title="Message" action={<small>An empty field uses the other language’s text</small>}>
      <Columns>
        <div class="stack">
          <TextField name="titleEn" label="Title in English" />
          <TextAreaField
            name="bodyEn"
            label="Details in English"
            hint="Say what happened and how to travel instead."
          />
        </div>
        <div class="stack">
          <TextField name="titleFr" label="Title in French" />
          <TextAreaField name="bodyFr" label="Details in French" />
        </div>
      </Columns>
    </Card>
  );
}
