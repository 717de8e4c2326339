import type { JSX } from 'preact';
import { LANGUAGES, type Language } from '../../db/schema/users.ts';
import type { DisruptionPreview } from '../../modules/disruptions/preview-disruption.ts';
import { Actions, Button } from '../components/buttons.tsx';
import { Card, Columns, DetailList, Notice } from '../components/content.tsx';
import { HiddenField } from '../components/fields.tsx';
import { Form } from '../components/form.tsx';
import { Page } from '../components/page.tsx';
import type { FormState } from '../form-state.ts';
import { formatCount } from '../format-count.ts';
import { LANGUAGE_NAMES } from '../localized-fields.ts';
import { PeriodText } from '../period-form.tsx';
import { LineBadges, SeverityBadge } from './badges.tsx';

interface PreviewPageProps {
  preview: DisruptionPreview;
  form: FormState;
  isPublished: boolean;
  shouldNotify: boolean;
}

export function DisruptionPreviewPage({
  preview,
  form,
  isPublished,
  shouldNotify,
}: PreviewPageProps): JSX.Element {
  const { draft, lines, stations } = preview;
  const fieldNames = Object.keys(form.values).filter((name) => name !== '_csrf');
  return (
    <Page
      title="Preview"
      description="Travellers see nothing until you confirm."
      parent={{ label: 'Disruptions', path: '/admin/disruptions' }}
    >
      <Card>
        <DetailList
          items={[
            { label: 'Severity', value: <SeverityBadge severity={draft.severity} /> },
            { label: 'Lines', value: <LineBadges lines={lines} /> },
            { label: 'Stops', value: stations.map(({ name }) => name).join(', ') || 'All stops' },
            { label: 'Period', value: <PeriodText period={draft} /> },
          ]}
        />
      </Card>
      <Columns>
        {LANGUAGES.map((language) => (
          <MessagePreview preview={preview} language={language} showsPush={shouldNotify} />
        ))}
      </Columns>
      <Notice tone="brand">
        {shouldNotify ? describeRecipients(preview) : 'No push will be sent for this change.'}
      </Notice>
      <Form action={`/admin/disruptions/${draft.id}`} state={form} confirmsDiscard>
        {fieldNames.map((name) => (
          <HiddenField name={name} />
        ))}
        <Actions>
          <Button>{isPublished ? 'Save changes' : 'Publish'}</Button>
          <Button variant="secondary" formAction={`/admin/disruptions/${draft.id}/edit`}>
            Keep editing
          </Button>
        </Actions>
      </Form>
    </Page>
  );
}

function MessagePreview({
  preview: { draft, push },
  language,
  showsPush,
}: {
  preview: DisruptionPreview;
  language: Language;
  showsPush: boolean;
}): JSX.Element {
  return (
    <Card>
      <small>In {LANGUAGE_NAMES[language]}</small>
      <div lang={language}>
        <h2>{draft.title[language]}</h2>
        <p class="multiline">{draft.body[language]}</p>
      </div>
      {showsPush && (
        <div class="push-preview" role="group" aria-label="Push notification">
          <img src="/admin/assets/logo.svg" alt="" width={36} height={36} />
          <div lang={language}>
            <strong>{push.title[language]}</strong>
            <p>{push.body[language]}</p>
          </div>
        </div>
      )}
    </Card>
  );
}

function describeRecipients({
  recipientCount,
  isPushConfigured,
  isQuietTime,
}: DisruptionPreview): string {
  if (!isPushConfigured) return 'No push will be sent: this server has no push relay.';
  if (recipientCount === 0) return 'No push will be sent: nobody has alerts on for these lines.';
  return `${formatCount(recipientCount, 'device')} will get a push${isQuietTime ? ', without sound at this hour' : ''}.`;
}
