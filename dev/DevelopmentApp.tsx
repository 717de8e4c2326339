import type { ComponentProps, ReactElement } from 'react';

import { App } from '@/app/entrypoint/App';

import { FakeNotificationBanner } from './FakeNotificationBanner';

export function DevelopmentApp(props: ComponentProps<typeof App>): ReactElement {
  return (
    <>
      <App {...props} />
      <FakeNotificationBanner />
    </>
  );
}
