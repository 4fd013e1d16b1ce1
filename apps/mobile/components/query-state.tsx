import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { Skeleton } from "@/components/ui/skeleton";
import { getErrorMessage } from "@/lib/api/errors";

type QueryStateProps<Data> = {
  query: UseQueryResult<Data, unknown>;
  /** Set inside ScrollContent, which already has the screen padding. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, or its loading, offline or error state. */
export function QueryState<Data>({
  query,
  isInline,
  children,
}: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const padding = isInline ? undefined : "px-4 pb-3";
  if (query.data === undefined) {
    return (
      <View className={padding}>
        <Placeholder query={query} />
      </View>
    );
  }
  return (
    <>
      {query.isError && query.fetchStatus === "idle" && (
        <View className={padding}>
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            message={t("common.savedData.refreshFailed")}
          />
        </View>
      )}
      {children(query.data)}
    </>
  );
}

type PlaceholderProps = { query: UseQueryResult<unknown, unknown> };

function Placeholder({ query }: PlaceholderProps) {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t("common.offline.title")}
        message={t("common.offline.message")}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="warning-outline"
        title={t("common.loadFailed")}
        message={getErrorMessage(query.error)}
      >
        <Button label={t("common.retry")} onPress={query.refetch} />
      </EmptyState>
    );
  }
  return <Skeleton />;
}
