import type { JSX } from 'preact';
import { STAFF_ROLES, type StaffMember } from '../../db/schema/staff.ts';
import { Actions, Button, FormActions } from '../components/buttons.tsx';
import { Badge, Card, DateTime } from '../components/content.tsx';
import { ChoiceGroup, TextField } from '../components/fields.tsx';
import { Form } from '../components/form.tsx';
import { Page } from '../components/page.tsx';
import { RowActions } from '../components/row-actions.tsx';
import { Table } from '../components/table.tsx';
import type { FormState } from '../form-state.ts';
import { useStaffMember } from '../page-context.ts';
import { ROLE_LABELS } from './role-labels.ts';

export const STAFF_PATH = '/admin/staff';

const ROLE_CHOICES = STAFF_ROLES.map((value) => ({ value, ...ROLE_LABELS[value] }));

export function StaffPage({
  members,
  form,
}: {
  members: StaffMember[];
  form?: FormState;
}): JSX.Element {
  return (
    <Page title="Staff" description="Who can sign in, and with which role.">
      <Card>
        <StaffTable members={members} />
      </Card>
      <Card title="Add a colleague">
        <Form action={STAFF_PATH} state={form}>
          <TextField
            name="email"
            label="Work email"
            type="email"
            hint="They sign in with a code sent to this address."
          />
          <ChoiceGroup name="role" label="Role" type="radio" choices={ROLE_CHOICES} />
          <Actions>
            <Button>Give access</Button>
          </Actions>
        </Form>
      </Card>
    </Page>
  );
}

export function RolePage({ member, form }: { member: StaffMember; form: FormState }): JSX.Element {
  return (
    <Page
      title="Change role"
      description={member.email}
      parent={{ label: 'Staff', path: STAFF_PATH }}
    >
      <Form action={`${STAFF_PATH}/${member.id}/role`} state={form}>
        <Card>
          <ChoiceGroup
            name="role"
            label="Role"
            type="radio"
            choices={ROLE_CHOICES}
            hint="The change applies at once, even while they are signed in."
          />
        </Card>
        <FormActions submitLabel="Save" cancelPath={STAFF_PATH} />
      </Form>
    </Page>
  );
}

function StaffTable({ members }: { members: StaffMember[] }): JSX.Element {
  const { id: ownId } = useStaffMember();
  return (
    <Table
      rows={members}
      columns={[
        {
          header: 'Email',
          renderCell: ({ id, email }) => (
            <>
              <strong>{email}</strong>
              {id === ownId && <small>You</small>}
            </>
          ),
        },
        {
          header: 'Role',
          renderCell: ({ role }) => (
            <Badge tone={role === 'administrator' ? 'brand' : 'neutral'}>
              {ROLE_LABELS[role].label}
            </Badge>
          ),
        },
        { header: 'Added', renderCell: ({ createdAt }) => <DateTime value={createdAt} /> },
        { renderCell: (member) => member.id !== ownId && <MemberActions {...member} /> },
      ]}
    />
  );
}

function MemberActions({ id, email }: StaffMember): JSX.Element {
  return (
    <RowActions
      subject={email}
      edit={{ label: 'Change role', path: `${STAFF_PATH}/${id}/role` }}
      remove={{
        label: 'Remove',
        path: `${STAFF_PATH}/${id}/remove`,
        confirmation: `Remove ${email}? They will be signed out at once.`,
      }}
    />
  );
}
