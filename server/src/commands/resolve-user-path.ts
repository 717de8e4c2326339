import path from 'node:path';

/** `npm --prefix` changes the working directory, and keeps the one that the user typed in as INIT_CWD. */
export function resolveUserPath(...segments: string[]): string {
  return path.resolve(process.env.INIT_CWD ?? '', ...segments);
}
