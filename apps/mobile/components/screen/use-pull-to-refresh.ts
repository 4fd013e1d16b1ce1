import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

type PullToRefresh = { refreshing: boolean; onRefresh: () => void };

/** Props for a RefreshControl or a list that refetch the mounted queries. */
export function usePullToRefresh(): PullToRefresh {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  async function refetchQueries(): Promise<void> {
    setRefreshing(true);
    await queryClient.invalidateQueries();
    setRefreshing(false);
  }

  return { refreshing, onRefresh: refetchQueries };
}
