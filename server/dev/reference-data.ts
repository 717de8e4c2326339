import path from 'node:path';

/** Resolves a path under `REFERENCE_DATA_DIR`, the real files of reference tests and benchmarks. */
export function getReferencePath(relativePath: string): string {
  const directory = process.env.REFERENCE_DATA_DIR;
  if (!directory) throw new Error('REFERENCE_DATA_DIR is not set. See docs/testing.md.');
  return path.resolve(process.env.INIT_CWD ?? '', directory, relativePath);
}
