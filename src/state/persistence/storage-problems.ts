import type { StoreApi } from 'zustand/vanilla';

export type StorageProblem = {
  /** What the user calls the affected data. */
  label: string;
  kind: 'unreadable' | 'newer' | 'unsaved' | 'missing-recipes';
};

export type StorageProblems = { items: StorageProblem[] };

export function setProblem(
  problems: StoreApi<StorageProblems>,
  problem: StorageProblem,
  isPresent: boolean,
): void {
  const { items } = problems.getState();
  const others = items.filter(
    ({ label, kind }) => label !== problem.label || kind !== problem.kind,
  );
  const wasPresent = others.length < items.length;
  if (wasPresent !== isPresent) {
    problems.setState({ items: isPresent ? [...others, problem] : others });
  }
}
