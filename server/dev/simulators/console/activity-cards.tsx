import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';
import { capitalize, lowerCase } from 'es-toolkit';
import type { JSX } from 'preact';
import { Badge, Card, EmptyState } from '../../../src/admin/components/content.tsx';
import { Icon } from '../../../src/admin/components/icon.tsx';
import type { DevelopmentStack } from '../../start-stack.ts';

const MAX_ROW_COUNT = 20;
const STATUS_TONES = {
  healthy: 'success',
  stale: 'warning',
  failing: 'danger',
  no_data: 'neutral',
} as const;

interface StackProps {
  stack: DevelopmentStack;
}

function formatTime(time: Date, { context }: DevelopmentStack): string {
  return format(new TZDate(time, context.region.timeZone), 'd MMM, HH:mm');
}

export function InboxCard({ stack }: StackProps): JSX.Element {
  const emails = stack.simulators.mail.listMessages().slice(0, MAX_ROW_COUNT);
  return (
    <Card title="Inbox">
      <div id="inbox" class="rows scrollable" data-live>
        {emails.length === 0 && (
          <EmptyState icon="mdiEmailOutline" title="No emails yet">
            Sign in to the app or the back office, and the code appears here.
          </EmptyState>
        )}
        {emails.map(({ id, to, subject, code, attachments, receivedAt }) => (
          <article>
            <div>
              <a href={`/emails/${id}`} target="_blank">
                {subject}
              </a>
              <small>
                {to} · {formatTime(receivedAt, stack)}
              </small>
              {attachments.map(({ filename }, index) => (
                <a
                  class="attachment"
                  href={`/mail/messages/${id}/attachments/${index}`}
                  target="_blank"
                >
                  <Icon name="mdiPaperclip" />
                  {filename}
                </a>
              ))}
            </div>
            {code && (
              <button
                class="button button-tinted code"
                data-copy={code}
                aria-label={`Copy the code ${code}`}
                title="Copy"
              >
                {code}
              </button>
            )}
          </article>
        ))}
      </div>
    </Card>
  );
}

export function PushesCard({ stack }: StackProps): JSX.Element {
  const pushes = stack.simulators.push.listPushes().slice(-MAX_ROW_COUNT).reverse();
  return (
    <Card title="Pushes">
      <div id="pushes" class="rows scrollable" data-live>
        {pushes.length === 0 && (
          <EmptyState icon="mdiBellOutline" title="No pushes yet">
            Publish a disruption on a favourite line in the back office.
          </EmptyState>
        )}
        {pushes.map(({ title, body, platform, isSilent, sentAt }) => (
          <article>
            <div>
              <strong>{title}</strong>
              <p>{body}</p>
              <small>
                {platform === 'ios' ? 'iOS' : 'Android'} · {formatTime(sentAt, stack)}
              </small>
            </div>
            {isSilent && <Badge>Silent</Badge>}
          </article>
        ))}
      </div>
    </Card>
  );
}

export function SourcesCard({ stack }: StackProps): JSX.Element {
  return (
    <Card title="Live sources, as the API sees them">
      <div id="sources" class="rows" data-live>
        {stack.context.liveData
          .getSourceHealth()
          .map(({ kind, feedId, status, error, itemCount, updatedAt }) => (
            <article>
              <div>
                <strong>
                  {capitalize(lowerCase(kind))}
                  {feedId && ` (${feedId})`}
                </strong>
                <small>
                  {error ??
                    (updatedAt && `Records: ${itemCount} · ${formatTime(updatedAt, stack)}`)}
                </small>
              </div>
              <Badge tone={STATUS_TONES[status]}>{capitalize(lowerCase(status))}</Badge>
            </article>
          ))}
      </div>
    </Card>
  );
}
