import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ScreenProps } from "@/app/navigation/routes";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { useContentPadding } from "@/components/screen/use-content-padding";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { findOrDownloadFile } from "@/lib/api/download";
import { buildPageDownload } from "@/lib/bills";
import { useRuntime } from "@/lib/runtime";

import { PageImage } from "./_/page-image";

export function BillViewerScreen({ route }: ScreenProps<"BillViewer">) {
  const { t } = useTranslation();
  const { client, services } = useRuntime();
  const padding = useContentPadding();
  const { bill } = route.params;
  const [pageIndex, setPageIndex] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const uriQuery = useQuery({
    queryKey: ["bill-page", bill.id, pageIndex],
    queryFn: () =>
      findOrDownloadFile(services, buildPageDownload(client, bill, pageIndex)),
    networkMode: "always",
    gcTime: 0,
  });
  const label = t("bills.viewer.page", {
    pageNumber: pageIndex + 1,
    pageCount: bill.page_count,
  });
  return (
    <Screen
      title={t("bills.file.title")}
      action={
        <IconButton
          icon={isZoomed ? "contract-outline" : "expand-outline"}
          label={t(isZoomed ? "bills.viewer.zoomOut" : "bills.viewer.zoomIn")}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      }
    >
      <View className="flex-1">
        <QueryState query={uriQuery}>
          {uri => (
            <PageImage key={uri} uri={uri} label={label} isZoomed={isZoomed} />
          )}
        </QueryState>
      </View>
      <View
        className="flex-row items-center justify-between pt-3"
        style={padding}
      >
        <IconButton
          icon="arrow-back"
          label={t("bills.viewer.previous")}
          disabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
        <Text variant="label">{label}</Text>
        <IconButton
          icon="arrow-forward"
          label={t("bills.viewer.next")}
          disabled={pageIndex === bill.page_count - 1}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
      </View>
    </Screen>
  );
}
