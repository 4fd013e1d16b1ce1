import { useNavigation } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Section } from "@/components/ui/section";
import { findOrDownloadFile } from "@/lib/api/download";
import type { Schemas } from "@/lib/api/types";
import { buildFileDownload, buildPageDownload } from "@/lib/bills";
import { useRuntime } from "@/lib/runtime";

type FileSectionProps = { bill: Schemas["Bill"] };

export function FileSection({ bill }: FileSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client, services } = useRuntime();
  const original = buildFileDownload(client, bill);
  const pages = Array.from({ length: bill.page_count }, (_, pageIndex) =>
    buildPageDownload(client, bill, pageIndex),
  );
  const downloads = [original, ...pages];

  const isStoredQuery = useQuery({
    queryKey: ["bill-is-stored", bill.id],
    queryFn: async () => {
      const uris = downloads.map(({ path }) =>
        services.fileStore.findFile(path),
      );
      return (await Promise.all(uris)).every(Boolean);
    },
    networkMode: "always",
    gcTime: 0,
  });
  const store = useMutation({
    mutationFn: async () => {
      for (const download of downloads)
        await findOrDownloadFile(services, download);
    },
    meta: { isReadOnly: true },
    onSuccess: () => isStoredQuery.refetch(),
  });
  const share = useMutation({
    mutationFn: async () => {
      const uri = await findOrDownloadFile(services, original);
      await services.fileSharer.shareFile(uri, original.mimeType);
    },
    meta: { isReadOnly: true },
  });

  const isStored = isStoredQuery.data;
  return (
    <Section
      title={t("bills.file.title")}
      description={t(isStored ? "bills.file.stored" : "bills.file.notStored")}
    >
      <Button
        icon="eye-outline"
        label={t("bills.file.view")}
        onPress={() => navigation.navigate("BillViewer", { bill })}
      />
      <View className="flex-row flex-wrap gap-3">
        {!isStored && (
          <View className="grow">
            <Button
              needsServer
              variant="outline"
              icon="download-outline"
              label={t("bills.file.download")}
              onPress={store.mutate}
              isLoading={store.isPending}
            />
          </View>
        )}
        <View className="grow">
          <Button
            variant="outline"
            icon="share-outline"
            label={t("bills.file.share")}
            onPress={share.mutate}
            isLoading={share.isPending}
          />
        </View>
      </View>
      <ErrorNotice error={store.error ?? share.error} />
    </Section>
  );
}
