import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorNotice } from "@/components/ui/error-notice";
import { buildUpload } from "@/lib/api/upload";
import { useApi, useServices } from "@/lib/runtime";

import { DownloadGuide } from "./_/download-guide";
import { ImportResult } from "./_/import-result";

// Portals serve CSV files under arbitrary MIME types, so the server judges by content.
const ANY_MIME_TYPE = ["*/*"];

export function ConsumptionImportScreen({
  navigation,
  route,
}: ScreenProps<"ConsumptionImport">) {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const { supplyId } = route.params;
  const upload = useApi().useMutation("post", "/consumption/imports");
  const pickFile = useMutation({
    mutationFn: () => filePicker.pickFile(ANY_MIME_TYPE),
    meta: { isReadOnly: true },
    onSuccess: file =>
      file && upload.mutate(buildUpload({ supply_id: supplyId }, file)),
  });

  return (
    <Screen title={t("consumptionImport.title")}>
      <ScrollContent>
        {upload.data ? (
          <>
            <ImportResult summary={upload.data} />
            <Button
              label={t("compare.seeOffers")}
              onPress={() =>
                navigation.popTo("Supply", { supplyId, screen: "Compare" })
              }
            />
            <Button
              needsServer
              variant="outline"
              label={t("consumptionImport.pickAnother")}
              onPress={pickFile.mutate}
            />
          </>
        ) : (
          <>
            <EmptyState
              icon="document-attach-outline"
              title={t("consumptionImport.heading")}
              message={t("consumptionImport.formats")}
            >
              <ErrorNotice error={pickFile.error ?? upload.error} />
              <Button
                needsServer
                label={t(
                  upload.isPending
                    ? "consumptionImport.reading"
                    : "consumptionImport.pick",
                )}
                onPress={pickFile.mutate}
                isLoading={upload.isPending}
              />
            </EmptyState>
            <DownloadGuide />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
