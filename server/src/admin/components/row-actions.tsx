import type { JSX } from 'preact';
import { Actions, Button, LinkButton } from './buttons.tsx';
import { Form } from './form.tsx';

interface RowActionsProps {
  subject: string;
  edit: { label: string; path: string };
  remove: { label: string; path: string; confirmation: string };
}

export function RowActions({ subject, edit, remove }: RowActionsProps): JSX.Element {
  return (
    <Actions>
      <LinkButton href={edit.path} variant="secondary" subject={subject}>
        {edit.label}
      </LinkButton>
      <Form action={remove.path} confirmation={remove.confirmation}>
        <Button variant="danger" subject={subject}>
          {remove.label}
        </Button>
      </Form>
    </Actions>
  );
}
