import type { ApiInstance } from '../../http/api-instance.ts';
import type { AppContext } from '../../modules/context.ts';
import { listDisruptions } from '../../modules/disruptions/disruptions.ts';
import { Card, Statistics } from '../components/content.tsx';
import { Page } from '../components/page.tsx';
import { NewDisruptionButton } from '../disruptions/list-page.tsx';
import { sendPage } from '../responses.tsx';
import { SourceTable } from './source-table.tsx';
import {
  ExpiryNotice,
  ExpiryTable,
  formatRemainingDays,
  listFeedExpiries,
} from './timetable-expiry.tsx';

export function registerOverviewPage(app: ApiInstance, context: AppContext): void {
  const { liveData, region, clock } = context;

  app.get('/admin', (_request, reply) => {
    const sources = liveData.getSourceHealth();
    const healthyCount = sources.filter(({ status }) => status === 'healthy').length;
    const expiries = listFeedExpiries(region.timetable, clock.now());
    const remainingDays = Math.max(0, Math.min(...expiries.map((expiry) => expiry.remainingDays)));
    const statistics = [
      { label: 'Live sources', value: `${healthyCount} / ${sources.length}`, hint: 'up to date' },
      {
        label: 'Timetables',
        value: formatRemainingDays(remainingDays),
        hint: 'before one expires',
      },
      { label: 'Disruptions', value: listDisruptions(context).length, hint: 'current or upcoming' },
      { label: 'Road incidents', value: liveData.getIncidents().length, hint: 'on the map now' },
    ];
    return sendPage(
      reply,
      <Page
        title="Overview"
        description="The state of the data that travellers rely on."
        actions={<NewDisruptionButton />}
      >
        <ExpiryNotice expiries={expiries} />
        <Statistics items={statistics} />
        <Card title="Live sources">
          <SourceTable sources={sources} timetable={region.timetable} />
        </Card>
        <Card title="Timetables">
          <ExpiryTable expiries={expiries} />
        </Card>
      </Page>,
    );
  });
}
