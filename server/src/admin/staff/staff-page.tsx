import type { JSX } from 'preact';
import type { StaffMember } from '../../db/schema/staff.ts';
import { Badge, Card, DateTime } from '../components/content.tsx';
import { TextField } from '../components/fields.tsx';
import { Actions, Button, Form } from '../components/form.tsx';
import { Page } from '../components/page.tsx';
import { Table } from '../components/table.tsx';
import type { FormState } from '../form-state.ts';
import { usePageContext } from '../page-context.ts';

export function StaffPage({
  members,
  form,
}: {
  members: StaffMember[];
  form?: FormState;
}): JSX.Element {
  const { staffEmail } = usePageContext();
  return (
    <Page title="Staff" description="Everyone listed here can use the whole back office.">
      <Card>
        <Table
          rows={members}
          columns={[
            {
              header: 'Email',
              renderCell: ({ email }) => (
                <>
                  <strong>{email}</strong> {email === staffEmail && <Badge tone="brand">You</Badge>}
                </>
              ),
            },
            { header: 'Added', renderCell: ({ createdAt }) => <DateTime value={createdAt} /> },
            {
              header: '',
              isNumeric: true,
              renderCell: (member) =>
                member.email !== staffEmail && <RemoveButton member={member} />,
            },
          ]}
        />
      </Card>
      <Card title="Add a colleague">
        <Form action="/admin/staff" state={form}>
          <TextField
            name="email"
            label="Work email"
            type="email"
            hint="They sign in with a code sent to this address."
          />
          <Actions>
            <Button>Give access</Button>
          </Actions>
        </Form>
      </Card>
    </Page>
  );
}

function RemoveButton({ member }: { member: StaffMember }): JSX.Element {
  return (
    <Form
      action={`/admin/staff/${member.id}/remove`}
      confirmation={`Remove ${member.email}? They will be signed out at once.`}
    >
      <Button variant="danger">Remove</Button>
    </Form>
  );
}
