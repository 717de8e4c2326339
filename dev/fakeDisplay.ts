import { noop } from 'es-toolkit';

import type { Display } from '@/shared/device';

/** A web page cannot set the screen's brightness. */
export const fakeDisplay: Display = { holdFullBrightness: () => noop };
