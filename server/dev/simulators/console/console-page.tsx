import { fileURLToPath } from 'node:url';
import { TZDate } from '@date-fns/tz';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { JSX } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { registerAssetRoutes } from '../../../src/admin/assets.ts';
import { Icon } from '../../../src/admin/components/icon.tsx';
import type { DevelopmentStack } from '../../start-stack.ts';
import type { Simulator } from '../simulator.ts';
import { InboxCard, PushesCard, SourcesCard } from './activity-cards.tsx';
import { ClockCard, FaultsCard, ScenarioCard } from './control-cards.tsx';

const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';
const BACK_OFFICE_STYLE_SHEETS = ['tokens', 'layout', 'content', 'forms'];

function ConsoleCards({ stack }: { stack: DevelopmentStack }): JSX.Element {
  const simulators: Simulator[] = Object.values(stack.simulators);
  return (
    <main class="console">
      <div class="stack">
        <InboxCard stack={stack} />
        <PushesCard stack={stack} />
        <SourcesCard stack={stack} />
      </div>
      <div class="stack">
        {simulators.map(
          ({ name, scenarios }) => scenarios && <ScenarioCard name={name} scenarios={scenarios} />,
        )}
      </div>
      <div class="stack">
        <ClockCard now={new TZDate(stack.clock.now(), stack.context.region.timeZone)} />
        <FaultsCard names={['api', ...simulators.map(({ name }) => name)]} faults={stack.faults} />
      </div>
    </main>
  );
}

function ConsolePage({ stack }: { stack: DevelopmentStack }): JSX.Element {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>Simulator console · Vialo</title>
        <link rel="icon" href="/admin/assets/logo.svg" />
        {BACK_OFFICE_STYLE_SHEETS.map((name) => (
          <link rel="stylesheet" href={`/admin/assets/${name}.css`} />
        ))}
        <link rel="stylesheet" href="/assets/console.css" />
        <script type="module" src="/assets/console.js" />
      </head>
      <body>
        <header class="console-header">
          <div class="brand">
            <img src="/admin/assets/logo.svg" alt="" width={40} height={40} />
            <div>
              <h1>Simulator console</h1>
              <small>Vialo · {stack.context.region.name}</small>
            </div>
          </div>
          <a class="button button-secondary" href={`${stack.apiUrl}/admin`} target="_blank">
            Back office
            <Icon name="mdiOpenInNew" />
          </a>
        </header>
        <ConsoleCards stack={stack} />
        <output id="toast" />
      </body>
    </html>
  );
}

export function registerConsolePage(app: FastifyInstance, stack: DevelopmentStack): void {
  app.register(registerAssetRoutes);
  app.register(fastifyStatic, {
    root: fileURLToPath(new URL('assets', import.meta.url)),
    prefix: '/assets/',
    decorateReply: false,
  });

  app.get('/', (_request, reply) =>
    reply
      .type(HTML_CONTENT_TYPE)
      .send(`<!doctype html>${renderToString(<ConsolePage stack={stack} />)}`),
  );

  app.get<{ Params: { id: string } }>('/emails/:id', ({ params }, reply) => {
    const email = stack.simulators.mail.listMessages().find(({ id }) => String(id) === params.id);
    if (!email) return reply.callNotFound();
    return reply
      .header('content-security-policy', 'sandbox')
      .type(HTML_CONTENT_TYPE)
      .send(email.html);
  });
}
