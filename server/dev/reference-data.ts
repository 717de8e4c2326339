import { resolveUserPath } from '../src/commands/resolve-user-path.ts';

/** Resolves a path under `REFERENCE_DATA_DIR`, the real files of reference tests and benchmarks. */
export function getReferencePath(relativePath: string): string {
  const directory = process.env.REFERENCE_DATA_DIR;
  if (!directory) throw new Error('REFERENCE_DATA_DIR is not set. See docs/testing.md.');
  return resolveUserPath(directory, relativePath);
}
