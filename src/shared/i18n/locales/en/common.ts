export const common = {
  tabs: {
    Plan: 'Plan',
    Nearby: 'Nearby',
    Traffic: 'Traffic',
    Wallet: 'Wallet',
    Account: 'Account',
  },
  actions: { save: 'Save' },
  offline: {
    noNetwork: 'You’re offline.',
    apiUnreachable: 'Can’t reach Vialo.',
    guestHint: 'Live updates are paused.',
    accountHint: 'Your tickets still work.',
  },
  firstLaunch: {
    title: 'Can’t reach Vialo',
    message: 'The first launch needs a connection. Check your network and try again.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Vialo ran into a problem. Your tickets and favourites are safe.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'They haven’t been saved yet.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  dateTimePicker: { date: 'Date', time: 'Time' },
  pushChannels: { default: 'Travel alerts', quiet: 'Night-time alerts' },
  walk: '{{duration}} walk',
  errors: {
    unknown: 'Something went wrong. Please try again.',
    network_error: 'No connection. Check your network and try again.',
    timeout: 'This is taking too long. Please try again.',
    unauthenticated: 'Please sign in again to continue.',
    rate_limited: 'Too many attempts. Wait a moment and try again.',
    invalid_request: 'Some details aren’t valid. Check them and try again.',
    service_unavailable: 'Service unavailable, try again',
  },
} as const;
