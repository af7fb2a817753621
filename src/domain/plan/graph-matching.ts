/**
 * A matching in an undirected graph, grown by augmenting paths. A matched vertex stays matched, and
 * the matching is maximum once `augmentFrom` has been called for every vertex (Berge's lemma).
 * The search is exponential in the number of pairs, which for a week is at most 7.
 *
 * @param listNeighbors Returns the neighbors of a vertex, the preferred one first.
 */
export function createMatching(listNeighbors: (vertex: number) => number[]) {
  const matesByVertex = new Map<number, number>();
  /** The vertices that a failed search reached. No later augmenting path can include one. */
  const exhaustedVertices = new Set<number>();

  function findAugmentingPath(root: number): number[] | null {
    const pathsByState = new Map<string, number[]>();

    function extendPath(path: number[], lastVertex: number): number[] | null {
      const state = `${lastVertex}:${[...path].sort()}`;
      if (pathsByState.has(state)) return null;
      pathsByState.set(state, path);

      const neighbors = listNeighbors(lastVertex);
      const isAvailable = (vertex: number) =>
        !exhaustedVertices.has(vertex) && !path.includes(vertex);
      const unmatchedNeighbor = neighbors.find(
        (vertex) => !matesByVertex.has(vertex) && isAvailable(vertex),
      );
      if (unmatchedNeighbor !== undefined) return [...path, unmatchedNeighbor];

      for (const [vertex, mate] of matesByVertex) {
        if (!isAvailable(vertex) || !neighbors.includes(vertex)) continue;
        const fullPath = extendPath([...path, vertex, mate], mate);
        if (fullPath) return fullPath;
      }
      return null;
    }

    const path = extendPath([root], root);
    if (!path) [...pathsByState.values()].flat().forEach((vertex) => exhaustedVertices.add(vertex));
    return path;
  }

  /** Matches `root`, pairing other vertices anew if needed. Returns whether a pair was added. */
  function augmentFrom(root: number): boolean {
    if (matesByVertex.has(root) || listNeighbors(root).length === 0) return false;
    const path = findAugmentingPath(root);
    path?.forEach((vertex, index) => {
      const mate = path[index % 2 === 0 ? index + 1 : index - 1];
      if (mate !== undefined) matesByVertex.set(vertex, mate);
    });
    return path !== null;
  }

  /** Each pair has its lower vertex first. */
  function listPairs(): [number, number][] {
    return [...matesByVertex].filter(([vertex, mate]) => vertex < mate);
  }

  return { augmentFrom, listPairs };
}
