import type { JSX } from 'preact';
import type { Inspection } from '../../modules/tickets/inspect-ticket.ts';
import { Button } from '../components/buttons.tsx';
import { Card, Columns, EmptyState, Notice } from '../components/content.tsx';
import { TextField } from '../components/fields.tsx';
import { Form } from '../components/form.tsx';
import { Icon } from '../components/icon.tsx';
import { Page } from '../components/page.tsx';
import { InspectionResult } from './inspection-result.tsx';

export function InspectionPage({ inspection }: { inspection?: Inspection }): JSX.Element {
  return (
    <Page title="Inspection">
      <link rel="stylesheet" href="/admin/assets/inspection.css" />
      <script type="module" src="/admin/assets/inspection.js" />
      <Columns>
        <Card>
          <div id="inspection-result" class="stack">
            {inspection ? (
              <InspectionResult {...inspection} />
            ) : (
              <EmptyState icon="mdiQrcodeScan" title="Ready to scan">
                Ask the traveller to show the moving code in their Wallet.
              </EmptyState>
            )}
          </div>
          <CameraControls />
        </Card>
        <Card title="Handheld scanner">
          <Form action="/admin/inspection">
            <TextField name="payload" label="Ticket code" hint="The scanner types the code here." />
            <Button variant="secondary">Check ticket</Button>
          </Form>
        </Card>
      </Columns>
    </Page>
  );
}

function CameraControls(): JSX.Element {
  return (
    <>
      <video id="camera-preview" aria-label="Camera" autoplay muted playsInline hidden />
      <div id="camera-error" hidden>
        <Notice tone="warning">
          The camera isn’t available. Allow it in the browser’s settings, or use a handheld scanner.
        </Notice>
      </div>
      <button id="start-camera" type="button" class="button button-primary camera-button">
        <Icon name="mdiCameraOutline" />
        Scan with the camera
      </button>
      <button id="stop-camera" type="button" class="button button-secondary camera-button" hidden>
        Stop the camera
      </button>
    </>
  );
}
