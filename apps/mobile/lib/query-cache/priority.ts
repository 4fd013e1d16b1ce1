import type { DehydratedState } from "@tanstack/react-query";

import type { paths } from "@/lib/api/schema";

export type PersistedQuery = DehydratedState["queries"][number];

type ApiQueryKey = [
  method: string,
  path?: keyof paths,
  init?: { params?: { query?: { date?: string } } },
];

const PRIORITIES = { default: 2, comparison: 1, detail: 0 };

/** Sorts the queries that matter most offline first, and equal ones newest first. */
export function compareQueries(
  first: PersistedQuery,
  second: PersistedQuery,
): number {
  return (
    getPriority(second) - getPriority(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function getPriority({ queryKey }: PersistedQuery): number {
  const [, path, init] = queryKey as ApiQueryKey;
  // One comparison is as large as dozens of other responses.
  if (path === "/comparisons") return PRIORITIES.comparison;
  const isDetail =
    path === "/tariffs" ||
    path === "/supplies/{supply_id}/offers/{tariff_id}" ||
    // A chart opens on its latest page, which it requests without a date.
    init?.params?.query?.date !== undefined;
  return isDetail ? PRIORITIES.detail : PRIORITIES.default;
}
