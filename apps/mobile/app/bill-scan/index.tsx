import { useQuery } from "@tanstack/react-query";
import { openSettings } from "expo-linking";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { UploadOptions } from "@/components/bills/upload-options";
import { EmptyState } from "@/components/empty-state";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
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
              label={t("billImport.cameraDenied.openSettings")}
              onPress={openSettings}
            />
          </EmptyState>
        )}
        <Text variant="strong" role="heading">
          {t("billImport.scan.alternatives")}
        </Text>
        <UploadOptions supplyId={supplyId} onDraft={openDraft} />
      </ScrollContent>
    </Screen>
  );
}
