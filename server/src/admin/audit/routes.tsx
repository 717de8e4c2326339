import type { JSX } from 'preact';
import { z } from 'zod';
import type { AuditEntry } from '../../db/schema/staff.ts';
import type { ApiInstance } from '../../http/api-instance.ts';
import type { AppContext } from '../../modules/context.ts';
import { listAuditEntries } from '../../modules/staff/audit-log.ts';
import { Card, DateTime, EmptyState } from '../components/content.tsx';
import { Page } from '../components/page.tsx';
import { Table } from '../components/table.tsx';
import { sendPage } from '../responses.tsx';

const PAGE_SIZE = 50;

const querystring = z.object({ before: z.coerce.number().int().positive().optional() });

export function registerAuditPages(app: ApiInstance, context: AppContext): void {
  app.get('/admin/audit', { schema: { querystring } }, async (request, reply) => {
    const rows = await listAuditEntries(context.database, PAGE_SIZE + 1, request.query.before);
    const entries = rows.slice(0, PAGE_SIZE);
    const nextPagePath =
      rows.length > PAGE_SIZE ? `/admin/audit?before=${entries.at(-1)?.id}` : undefined;
    return sendPage(reply, <AuditPage entries={entries} nextPagePath={nextPagePath} />);
  });
}

/** An entry stores a traveller's ID, which staff cannot read, so it is shown as a link. */
function EntryDetail({ detail }: Pick<AuditEntry, 'detail'>): JSX.Element {
  const userId = /^Traveller ([\da-f-]{36})$/.exec(detail)?.[1];
  return userId ? <a href={`/admin/travellers/${userId}`}>Open the account</a> : <>{detail}</>;
}

function AuditPage({
  entries,
  nextPagePath,
}: {
  entries: AuditEntry[];
  nextPagePath?: string;
}): JSX.Element {
  return (
    <Page title="Audit log" description="Sign-ins and changes by staff, newest first.">
      <Card>
        <Table
          rows={entries}
          nextPagePath={nextPagePath}
          columns={[
            {
              header: 'Action',
              renderCell: ({ action, detail }) => (
                <>
                  <strong>{action}</strong>
                  <small>
                    <EntryDetail detail={detail} />
                  </small>
                </>
              ),
            },
            { header: 'By', renderCell: ({ staffEmail }) => staffEmail },
            {
              header: 'When',
              isNumeric: true,
              renderCell: ({ createdAt }) => <DateTime value={createdAt} />,
            },
          ]}
          empty={
            <EmptyState icon="mdiHistory" title="No entries">
              What staff do in the back office will be listed here.
            </EmptyState>
          }
        />
      </Card>
    </Page>
  );
}
