import { useTranslation } from "react-i18next";

import { Button } from "./button";
import { Card } from "./card";
import { ErrorNotice } from "./error-notice";
import { Overlay } from "./overlay";
import { Text } from "./text";

type ConfirmDialogProps = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isLoading?: boolean;
  error?: unknown;
};

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  isLoading,
  error,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Overlay isOpen={isOpen} onClose={onCancel} className="justify-center p-6">
      <Card role="alertdialog" aria-label={title} className="p-5">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text>{message}</Text>
        <ErrorNotice error={error} />
        <Button
          variant="destructive"
          label={confirmLabel}
          onPress={onConfirm}
          isLoading={isLoading}
        />
        <Button variant="ghost" label={t("common.cancel")} onPress={onCancel} />
      </Card>
    </Overlay>
  );
}
