import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Section } from "@/components/ui/section";
import { downloadAndShareFile } from "@/lib/api/download";
import { useRuntime } from "@/lib/runtime";

export function ExportSection() {
  const { t } = useTranslation();
  const { services, client } = useRuntime();
  const shareExport = useMutation({
    meta: { isReadOnly: true },
    mutationFn: () =>
      downloadAndShareFile(services, {
        path: "export/tarifaro.zip",
        mimeType: "application/zip",
        sendRequest: () =>
          client.GET("/account/export", { parseAs: "arrayBuffer" }),
      }),
  });
  return (
    <Section
      title={t("privacy.export.title")}
      description={t("privacy.export.description")}
    >
      <ErrorNotice error={shareExport.error} />
      <Button
        needsServer
        variant="outline"
        icon="download-outline"
        label={t(
          shareExport.isPending
            ? "privacy.export.progress"
            : "privacy.export.action",
        )}
        onPress={shareExport.mutate}
        isLoading={shareExport.isPending}
      />
    </Section>
  );
}
