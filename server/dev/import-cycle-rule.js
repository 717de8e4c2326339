import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const modulesByPath = new Map();

/** Relative imports name their extension, so they need no resolver. */
function parseImports(filePath, text) {
  return ts
    .preProcessFile(text)
    .importedFiles.filter(({ fileName }) => /^\..*\.tsx?$/.test(fileName))
    .map(({ fileName, pos }) => ({
      importedPath: path.resolve(path.dirname(filePath), fileName),
      offset: pos,
    }));
}

function readImports(filePath) {
  const modifiedAtMs = statSync(filePath, { throwIfNoEntry: false })?.mtimeMs;
  if (modifiedAtMs === undefined) return [];
  if (modulesByPath.get(filePath)?.modifiedAtMs !== modifiedAtMs) {
    const imports = parseImports(filePath, readFileSync(filePath, 'utf8'));
    modulesByPath.set(filePath, { modifiedAtMs, imports });
  }
  return modulesByPath.get(filePath).imports;
}

/** Returns the shortest chain of imports from `filePath` to itself, by breadth-first search. */
function findCycle(filePath, imports) {
  const chains = imports.map((entry) => [entry]);
  const visitedPaths = new Set();
  for (const chain of chains) {
    const { importedPath } = chain.at(-1);
    if (importedPath === filePath) return chain;
    if (visitedPaths.has(importedPath)) continue;
    visitedPaths.add(importedPath);
    chains.push(...readImports(importedPath).map((entry) => [...chain, entry]));
  }
  return null;
}

/** Unlike eslint-plugin-import and knip, this ESLint rule also follows type-only imports. */
export const importCycleRule = {
  meta: { type: 'problem' },
  create: ({ filename, cwd, sourceCode, report }) => ({
    Program() {
      const cycle = findCycle(filename, parseImports(filename, sourceCode.text));
      if (!cycle) return;
      const paths = cycle.map(({ importedPath }) => path.relative(cwd, importedPath));
      report({
        loc: sourceCode.getLocFromIndex(cycle[0].offset),
        message: `Import cycle: ${paths.join(' -> ')}`,
      });
    },
  }),
};
