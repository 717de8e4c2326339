import { union } from 'es-toolkit';
import type { ComponentChildren, JSX } from 'preact';
import type { EmissionFactor, Product, Tariff } from '../../modules/fares/fare-table.ts';
import type { Timetable } from '../../routing/timetable/timetable.ts';
import { FormActions } from '../components/buttons.tsx';
import { Card, Columns } from '../components/content.tsx';
import {
  AmountField,
  CheckboxField,
  ChoiceGroup,
  TextField,
  type Choice,
  type FieldProps,
} from '../components/fields.tsx';
import { Form } from '../components/form.tsx';
import { Page } from '../components/page.tsx';
import { getFeedName } from '../feed-names.ts';
import type { FormState } from '../form-state.ts';
import { MODE_NAMES } from './mode-names.ts';

interface FormPageProps {
  title: string;
  description: string;
  path: string;
  form?: FormState;
  children: ComponentChildren;
}

function FormPage({ title, description, path, form, children }: FormPageProps): JSX.Element {
  return (
    <Page title={title} description={description} parent={{ label: 'Fares', path: '/admin/fares' }}>
      <Form action={`/admin/fares/${path}`} state={form} confirmsDiscard>
        {children}
        <FormActions submitLabel="Save" cancelPath="/admin/fares" />
      </Form>
    </Page>
  );
}

function LocalizedFields({ name, label, hint }: FieldProps): JSX.Element {
  return (
    <Columns>
      <TextField name={`${name}En`} label={`${label} in English`} hint={hint} />
      <TextField name={`${name}Fr`} label={`${label} in French`} />
    </Columns>
  );
}

/** Includes the product's feeds that have left the region, so that saving does not drop them. */
function getFeedChoices(timetable: Timetable, product?: Product): Choice[] {
  const feedIds = timetable.feeds.map(({ id }) => id);
  return union(feedIds, product?.feedIds ?? []).map((feedId) => ({
    value: feedId,
    label: getFeedName(timetable, feedId),
    hint: feedIds.includes(feedId) ? `Feed “${feedId}”` : 'No longer in the region',
  }));
}

export function ProductPage({
  product,
  timetable,
  form,
}: {
  product?: Product;
  timetable: Timetable;
  form: FormState;
}): JSX.Element {
  return (
    <FormPage
      title={product?.name.en ?? 'New product'}
      description="Changes apply to new purchases. Tickets already sold keep their terms."
      path={`products/${product?.id ?? 'new'}`}
      form={form}
    >
      <Card title="What travellers see">
        <LocalizedFields name="name" label="Name" />
        <LocalizedFields name="description" label="Description" />
        <LocalizedFields
          name="networkName"
          label="Network"
          hint="Printed on the ticket, such as “Bus and tram”."
        />
      </Card>
      <Card title="Validity">
        <ChoiceGroup
          type="checkbox"
          name="feedIds"
          label="Timetables covered"
          choices={getFeedChoices(timetable, product)}
        />
        <Columns>
          <TextField name="trips" label="Trips" inputMode="numeric" />
          <TextField
            name="validityMin"
            label="Minutes per trip"
            inputMode="numeric"
            hint="One trip of 1440 minutes is a day pass, and sets the daily best price."
          />
          <TextField
            name="maxDistanceKm"
            label="Maximum distance (km)"
            inputMode="numeric"
            hint="Leave empty for no limit."
          />
        </Columns>
      </Card>
      <Card title="Sale">
        <Columns>
          <AmountField name="price" label="Price" hint="VAT included." />
          <TextField name="vatPercent" label="VAT (%)" inputMode="decimal" />
          <TextField
            name="sortOrder"
            label="Position in the list"
            inputMode="numeric"
            hint="Lowest first."
          />
        </Columns>
        <CheckboxField name="isOnSale" label="On sale in the app" />
      </Card>
    </FormPage>
  );
}

export function TariffPage({
  service,
  form,
}: {
  service: Tariff['service'];
  form?: FormState;
}): JSX.Element {
  return (
    <FormPage
      title={`${MODE_NAMES[service]} tariff`}
      description="Used for estimates and VAT. The partner reports the final amount."
      path={`tariffs/${service}`}
      form={form}
    >
      <Card title="Time">
        <Columns>
          <TextField name="intervalMin" label="Interval (minutes)" inputMode="numeric" />
          <AmountField
            name="intervalPrice"
            label="Price per interval"
            hint="A started interval is charged in full."
          />
          <AmountField
            name="dailyMaxPrice"
            label="Maximum per 24 hours"
            hint="Leave empty for no maximum."
          />
        </Columns>
      </Card>
      <Card title="Each trip">
        <Columns>
          <AmountField name="basePrice" label="Base price" />
          <AmountField name="kilometrePrice" label="Price per km" />
        </Columns>
        <Columns>
          <AmountField name="minimumPrice" label="Minimum price" />
          <TextField name="vatPercent" label="VAT (%)" inputMode="decimal" />
        </Columns>
      </Card>
    </FormPage>
  );
}

export function EmissionFactorPage({
  mode,
  form,
}: {
  mode: EmissionFactor['mode'];
  form?: FormState;
}): JSX.Element {
  return (
    <FormPage
      title={`${MODE_NAMES[mode]} emissions`}
      description="Used for the CO₂ figure of each journey."
      path={`emission-factors/${mode}`}
      form={form}
    >
      <Card>
        <TextField
          name="gramsPerKm"
          label="Grams of CO₂e per passenger and km"
          inputMode="decimal"
        />
        <TextField
          name="source"
          label="Source"
          hint="The publication that this figure comes from."
        />
      </Card>
    </FormPage>
  );
}
