import * as fc from 'fast-check';

import { createMatching } from './graph-matching';

const VERTICES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

function matchAllVertices(edges) {
  const { augmentFrom, listPairs } = createMatching((vertex) =>
    edges
      .filter((edge) => edge.includes(vertex))
      .flat()
      .filter((other) => other !== vertex),
  );
  VERTICES.forEach(augmentFrom);
  return listPairs();
}

function countMaximumPairs([edge, ...otherEdges]) {
  if (!edge) return 0;
  const disjointEdges = otherEdges.filter(
    (other) => !other.some((vertex) => edge.includes(vertex)),
  );
  return Math.max(countMaximumPairs(otherEdges), 1 + countMaximumPairs(disjointEdges));
}

test('splits a preferred pair when that matches two more vertices', () => {
  expect(
    matchAllVertices([
      [0, 1],
      [0, 2],
      [1, 3],
    ]),
  ).toEqual([
    [0, 2],
    [1, 3],
  ]);
});

test('finds as many pairs as an exhaustive search', () => {
  const edgeArbitrary = fc.subarray(VERTICES, { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(fc.array(edgeArbitrary, { minLength: 6, maxLength: 16 }), (edges) => {
      expect(matchAllVertices(edges)).toHaveLength(countMaximumPairs(edges));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
