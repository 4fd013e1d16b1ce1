import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ReadingCard } from "@/components/bills/reading-card";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import type { Schemas } from "@/lib/api/types";
import { useApi, useServices } from "@/lib/runtime";

import { ScanFrame } from "./scan-frame";

// A bill can also carry QR codes for payment and for the tax agency.
const BILL_QR_PATTERN = /comparador\.cnmc\.gob\.es/i;

type ScannerProps = {
  supplyId?: string;
  onDraft: (draft: Schemas["BillDraftResult"]) => void;
  onCameraError: () => void;
};

export function Scanner({ supplyId, onDraft, onCameraError }: ScannerProps) {
  const { t } = useTranslation();
  const { Viewfinder } = useServices().qrScanner;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isOtherCode, setIsOtherCode] = useState(false);
  // The camera reports a code several times before the next render.
  const hasSentCode = useRef(false);
  const createDraft = useApi().useMutation("post", "/bills/drafts", {
    meta: { isReadOnly: true },
  });

  function handleScan(text: string): void {
    if (hasSentCode.current) return;
    const isBillCode = BILL_QR_PATTERN.test(text);
    setIsOtherCode(!isBillCode);
    if (!isBillCode) return;
    hasSentCode.current = true;
    createDraft.mutate(
      { body: { qr_text: text, supply_id: supplyId } },
      { onSuccess: onDraft },
    );
  }

  function resumeScanning(): void {
    hasSentCode.current = false;
    createDraft.reset();
  }

  return (
    <>
      <View className="aspect-square overflow-hidden rounded-2xl bg-brand-dark">
        <Viewfinder
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onError={onCameraError}
        />
        <ScanFrame />
        <View className="absolute top-2 right-2">
          <IconButton
            icon={isTorchOn ? "flashlight" : "flashlight-outline"}
            label={t(
              isTorchOn
                ? "billImport.scan.torchOff"
                : "billImport.scan.torchOn",
            )}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      {createDraft.isIdle && (
        <Notice
          tone={isOtherCode ? "warning" : "neutral"}
          message={t(
            isOtherCode ? "billImport.scan.otherCode" : "billImport.scan.hint",
          )}
        />
      )}
      {createDraft.isPending && <ReadingCard />}
      <ErrorNotice error={createDraft.error} />
      {createDraft.isError && (
        <Button
          needsServer
          label={t("common.retry")}
          onPress={resumeScanning}
        />
      )}
    </>
  );
}
