export function isClosedPath(path: number[]): boolean {
  return path.length > 3 && path[0] === path.at(-1);
}

/** Joins paths of node indexes that share an end node into the longest possible paths. */
export function joinPaths(paths: number[][]): number[][] {
  const pathsByEndNode = new Map<number, number[][]>();
  for (const path of paths) {
    for (const nodeIndex of [path[0]!, path.at(-1)!]) {
      pathsByEndNode.set(nodeIndex, [...(pathsByEndNode.get(nodeIndex) ?? []), path]);
    }
  }
  const unusedPaths = new Set(paths);

  function extendPath(path: number[]): number[] {
    while (!isClosedPath(path)) {
      const endNode = path.at(-1)!;
      const next = pathsByEndNode.get(endNode)!.find((candidate) => unusedPaths.has(candidate));
      if (!next) break;
      unusedPaths.delete(next);
      path.push(...(next[0] === endNode ? next : next.toReversed()).slice(1));
    }
    return path;
  }

  const joinedPaths: number[][] = [];
  for (const path of unusedPaths) {
    unusedPaths.delete(path);
    joinedPaths.push(extendPath(extendPath(path.toReversed()).reverse()));
  }
  return joinedPaths;
}
