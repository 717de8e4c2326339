import { stringify } from 'node:querystring';
import type { JSX } from 'preact';
import { Actions, Button, LinkButton } from '../components/buttons.tsx';
import { HiddenField, TextField } from '../components/fields.tsx';
import { Form } from '../components/form.tsx';
import { StandalonePage } from '../components/page.tsx';
import type { FormState } from '../form-state.ts';

export function EmailPage({ form }: { form: FormState }): JSX.Element {
  return (
    <StandalonePage title="Staff sign-in" icon="mdiAccountKeyOutline">
      <p class="secondary">We’ll email you a 6-digit code.</p>
      <Form action="/admin/sign-in" state={form}>
        <HiddenField name="next" />
        <TextField name="email" label="Work email" type="email" autocomplete="email" autofocus />
        <Button>Send code</Button>
      </Form>
    </StandalonePage>
  );
}

export function CodePage({ form }: { form: FormState }): JSX.Element {
  return (
    <StandalonePage title="Check your email" icon="mdiEmailOutline">
      <p class="secondary">
        Enter the 6-digit code sent to <strong>{form.values.email}</strong>.
      </p>
      <Form action="/admin/sign-in/code" state={form}>
        <HiddenField name="next" />
        <HiddenField name="email" />
        <TextField
          name="code"
          label="Code"
          inputMode="numeric"
          autocomplete="one-time-code"
          autofocus
        />
        <Button>Sign in</Button>
        <Actions>
          <Button variant="plain" formAction="/admin/sign-in">
            Send a new code
          </Button>
          <LinkButton
            variant="plain"
            href={`/admin/sign-in?${stringify({ next: form.values.next })}`}
          >
            Change email
          </LinkButton>
        </Actions>
      </Form>
    </StandalonePage>
  );
}
