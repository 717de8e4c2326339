import type { JSX } from 'preact';
import { Button } from '../components/buttons.tsx';
import { Card, EmptyState } from '../components/content.tsx';
import { TextField } from '../components/fields.tsx';
import { Form } from '../components/form.tsx';
import { Page } from '../components/page.tsx';
import type { FormState } from '../form-state.ts';

// The search is a POST, which keeps email addresses out of URLs and proxy logs.
export function SearchPage({ form }: { form?: FormState }): JSX.Element {
  return (
    <Page title="Travellers" description="Accounts, with their statements and tickets.">
      <Card>
        <div class="centered-form">
          <EmptyState icon="mdiAccountSearchOutline" title="Find an account">
            See what a traveller paid, or let them move their tickets to another phone again.
          </EmptyState>
          <Form action="/admin/travellers" state={form}>
            <TextField name="email" label="Traveller’s email" type="email" autofocus />
            <Button icon="mdiMagnify">Find account</Button>
          </Form>
        </div>
      </Card>
    </Page>
  );
}
