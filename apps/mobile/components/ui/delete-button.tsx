import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/lib/toast";
import { useIsOnline } from "@/lib/use-is-online";

import { ConfirmDialog } from "./confirm-dialog";
import { IconButton } from "./icon-button";

type DeleteButtonProps = {
  texts: Record<"action" | "title" | "message" | "done", string>;
  onDelete: () => Promise<unknown>;
  onDeleted: () => void;
};

/** A header button that deletes the screen's record after asking. */
export function DeleteButton({
  texts,
  onDelete,
  onDeleted,
}: DeleteButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: onDelete,
    // The request in `onDelete` invalidates the queries.
    meta: { isReadOnly: true },
    onSuccess: () => {
      showToast(texts.done);
      onDeleted();
    },
  });
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={texts.action}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming && !deletion.isSuccess}
        title={texts.title}
        message={texts.message}
        confirmLabel={t("common.delete")}
        onConfirm={deletion.mutate}
        onCancel={() => setIsConfirming(false)}
        isLoading={deletion.isPending}
        error={deletion.error}
      />
    </>
  );
}
