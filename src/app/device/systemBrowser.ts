import { openAuthSessionAsync } from 'expo-web-browser';

import { DEEP_LINK_PREFIX } from '@/shared/config';
import type { SystemBrowser } from '@/shared/device';

const RETURN_URL = `${DEEP_LINK_PREFIX}browser-return`;

export const systemBrowser: SystemBrowser = {
  returnUrl: RETURN_URL,
  async openPage(url) {
    // An ephemeral session shares no cookies, so iOS omits its "wants to sign in" prompt.
    await openAuthSessionAsync(url, RETURN_URL, { preferEphemeralSession: true });
  },
};
