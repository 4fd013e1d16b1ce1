import { useQuery } from "@tanstack/react-query";
import { openSettings } from "expo-linking";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { UploadOptions } from "@/components/bills/upload-options";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { SectionHeading } from "@/components/ui/section-heading";
import type { Schemas } from "@/lib/api/types";
import { useServices } from "@/lib/runtime";

import { Scanner } from "./_/scanner";

export function BillScanScreen({ navigation, route }: ScreenProps<"BillScan">) {
  const { t } = useTranslation();
  const { qrScanner } = useServices();
  const { supplyId } = route.params;
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const permission = useQuery({
    queryKey: ["camera-permission"],
    queryFn: () => qrScanner.requestPermission(),
    networkMode: "always",
    // Android's dialog takes the focus, so a refetch on focus would ask again without end.
    staleTime: "static",
    gcTime: 0,
  });

  function openDraft(draft: Schemas["BillDraftResult"]): void {
    navigation.replace("BillReview", { supplyId, draft });
  }

  const canScan = permission.data && !hasCameraFailed;
  return (
    <Screen title={t("billImport.scan.title")}>
      <ScrollContent>
        {canScan && (
          <Scanner
            supplyId={supplyId}
            onDraft={openDraft}
            onCameraError={() => setHasCameraFailed(true)}
          />
        )}
        {!canScan && !permission.isPending && (
          <EmptyState
            icon="camera-outline"
            title={t("billImport.cameraDenied.title")}
            message={t("billImport.cameraDenied.message")}
          >
            <Button
              variant="outline"
              label={t("common.openSettings")}
              onPress={openSettings}
            />
          </EmptyState>
        )}
        <SectionHeading title={t("billImport.scan.alternatives")} />
        <UploadOptions supplyId={supplyId} onDraft={openDraft} />
      </ScrollContent>
    </Screen>
  );
}
