import { createRequire } from 'node:module';
import type * as iconPaths from '@mdi/js';
import { once } from 'es-toolkit';
import type { JSX } from 'preact';

/** An icon of the set that the app uses. */
export type IconName = Extract<keyof typeof iconPaths, `mdi${string}`>;

// The package is 2.7 MB of JavaScript, which a static import would parse at every start.
const loadIconPaths = once(() => createRequire(import.meta.url)('@mdi/js') as typeof iconPaths);

export function Icon({ name }: { name: IconName }): JSX.Element {
  return (
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={loadIconPaths()[name]} />
    </svg>
  );
}
