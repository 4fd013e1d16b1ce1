import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorNotice } from "@/components/ui/error-notice";
import { Notice } from "@/components/ui/notice";
import type { Schemas } from "@/lib/api/types";
import { buildUpload } from "@/lib/api/upload";
import { useApi, useServices } from "@/lib/runtime";
import type { PickedFile } from "@/lib/service-types/files";

import { ReadingCard } from "./reading-card";
import { SourceTile } from "./source-tile";

type PickFile = () => Promise<PickedFile | null>;
type UploadOptionsProps = {
  supplyId?: string;
  onDraft: (draft: Schemas["BillDraftResult"]) => void;
};

export function UploadOptions({ supplyId, onDraft }: UploadOptionsProps) {
  const { t } = useTranslation();
  const { filePicker, photoPicker } = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const upload = useApi().useMutation("post", "/bills/drafts", {
    meta: { isReadOnly: true },
  });
  const pick = useMutation({
    mutationFn: (pickFile: PickFile) => pickFile(),
    meta: { isReadOnly: true },
    onSuccess: file => {
      const fields: Record<string, string> = supplyId
        ? { supply_id: supplyId }
        : {};
      if (file)
        upload.mutate(buildUpload(fields, file), { onSuccess: onDraft });
    },
  });

  async function takePhoto(): Promise<PickedFile | null> {
    const isGranted = await photoPicker.requestCameraPermission();
    setIsCameraDenied(!isGranted);
    return isGranted ? photoPicker.takePhoto() : null;
  }

  if (upload.isPending)
    return <ReadingCard message={t("billImport.reading.uploading")} />;
  return (
    <>
      <View className="flex-row gap-3">
        <SourceTile
          icon="document-text-outline"
          label={t("billImport.sources.pdf")}
          onPress={() =>
            pick.mutate(() =>
              filePicker.pickFile(["application/pdf", "image/*"]),
            )
          }
        />
        <SourceTile
          icon="camera-outline"
          label={t("billImport.sources.camera")}
          onPress={() => pick.mutate(takePhoto)}
        />
        <SourceTile
          icon="images-outline"
          label={t("billImport.sources.library")}
          onPress={() => pick.mutate(photoPicker.pickPhoto)}
        />
      </View>
      {isCameraDenied && (
        <Notice tone="warning" message={t("billImport.cameraDenied.message")} />
      )}
      <ErrorNotice error={pick.error ?? upload.error} />
    </>
  );
}
