import { mdiCameraOutline } from '@mdi/js';
import type { JSX } from 'preact';
import type { Inspection, Verdict } from '../../modules/tickets/inspect-ticket.ts';
import { Card, DateTime, DetailList, Notice, type Tone } from '../components/content.tsx';
import { TextField } from '../components/fields.tsx';
import { Actions, Button, Form } from '../components/form.tsx';
import { Icon } from '../components/icon.tsx';
import { Page } from '../components/page.tsx';

const VERDICTS: Record<Verdict, { tone: Tone; title: string; reason: string }> = {
  valid: { tone: 'success', title: 'Valid', reason: 'This ticket is genuine and active.' },
  expired: { tone: 'danger', title: 'Expired', reason: 'The trip on this ticket has ended.' },
  old_screenshot: {
    tone: 'warning',
    title: 'Old screenshot',
    reason: 'This code is no longer current. Ask to see the moving code in the app.',
  },
  future_time: {
    tone: 'warning',
    title: 'Wrong clock',
    reason: 'This code has a time in the future. Ask the traveller to check their phone’s clock.',
  },
  forged: { tone: 'danger', title: 'Forged', reason: 'Vialo did not issue this code.' },
  refunded: {
    tone: 'danger',
    title: 'Refunded',
    reason: 'This ticket was refunded and can’t be used.',
  },
  moved: {
    tone: 'danger',
    title: 'Moved',
    reason: 'This ticket was moved to another phone, and only works there.',
  },
  no_trips_left: {
    tone: 'danger',
    title: 'Used up',
    reason: 'Every trip on this ticket was already used.',
  },
  unreadable: {
    tone: 'neutral',
    title: 'Not a ticket',
    reason: 'This isn’t a Vialo code, or the scan was incomplete. Scan it again.',
  },
};

function InspectionResult({ verdict, product, validation }: Inspection): JSX.Element {
  const { tone, title, reason } = VERDICTS[verdict];
  const items = [
    ...(product
      ? [
          { label: 'Ticket', value: product.name.en },
          { label: 'Network', value: product.networkName.en },
        ]
      : []),
    ...(validation
      ? [
          { label: 'Validated', value: <DateTime value={validation.validatedAt} /> },
          { label: 'Valid until', value: <DateTime value={validation.expiresAt} /> },
        ]
      : []),
  ];
  return (
    <div id="inspection-result" class="columns">
      <Notice tone={tone} title={title}>
        {reason}
      </Notice>
      {items.length > 0 && (
        <Card>
          <DetailList items={items} />
        </Card>
      )}
    </div>
  );
}

export function InspectionPage({ inspection }: { inspection?: Inspection }): JSX.Element {
  return (
    <Page
      title="Inspection"
      description={inspection ? undefined : 'Scan the code on the traveller’s phone.'}
    >
      <link rel="stylesheet" href="/admin/assets/inspection.css" />
      <script type="module" src="/admin/assets/inspection.js" />
      {inspection && <InspectionResult {...inspection} />}
      <Card>
        <video id="camera-preview" aria-label="Camera" autoplay muted playsInline hidden />
        <div id="camera-error" hidden>
          <Notice tone="warning">
            The camera isn’t available. Allow it in the browser’s settings, or use a handheld
            scanner.
          </Notice>
        </div>
        <Actions>
          <button id="camera-button" type="button" class="button button-primary">
            <Icon path={mdiCameraOutline} />
            Scan with the camera
          </button>
        </Actions>
        <Form action="/admin/inspection">
          <TextField
            name="payload"
            label="Ticket code"
            hint="A handheld scanner types the code here."
          />
          <Actions>
            <Button variant="secondary">Check ticket</Button>
          </Actions>
        </Form>
      </Card>
    </Page>
  );
}
