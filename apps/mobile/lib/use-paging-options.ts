import { keepPreviousData } from "@tanstack/react-query";

import { useIsOnline } from "@/lib/use-is-online";

/** Query options that show the previous page while the next one loads. Offline, it would not. */
export function usePagingOptions(): {
  placeholderData?: typeof keepPreviousData;
} {
  return useIsOnline() ? { placeholderData: keepPreviousData } : {};
}
