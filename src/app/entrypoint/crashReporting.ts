import { init } from '@sentry/react-native';

import { scrubPersonalData } from './scrubPersonalData';

/** Without a `dsn`, nothing is sent. */
export function initCrashReporting(dsn: string | undefined): void {
  if (!dsn) return;
  const options = {
    dsn,
    sendDefaultPii: false,
    beforeSend: scrubPersonalData,
    beforeBreadcrumb: scrubPersonalData,
    // Passed on to the iOS SDK, whose own request breadcrumbs would bypass the two hooks above.
    enableNetworkBreadcrumbs: false,
  };
  init(options);
}
