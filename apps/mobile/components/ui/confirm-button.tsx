import { useState } from "react";

import type { ButtonProps } from "./button";
import { Button } from "./button";
import { ConfirmDialog } from "./confirm-dialog";

type ConfirmButtonProps = Pick<
  ButtonProps,
  "variant" | "icon" | "needsServer"
> & {
  texts: Record<"action" | "title" | "message" | "confirm", string>;
  /** The mutation that `onConfirm` starts. */
  request: {
    error: unknown;
    isPending: boolean;
    isSuccess: boolean;
    reset: () => void;
  };
  onConfirm: () => void;
};

/** A button that opens a confirmation dialog before a destructive request. */
export function ConfirmButton({
  texts,
  request,
  onConfirm,
  ...buttonProps
}: ConfirmButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog(): void {
    request.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button {...buttonProps} label={texts.action} onPress={openDialog} />
      <ConfirmDialog
        isOpen={isConfirming && !request.isSuccess}
        title={texts.title}
        message={texts.message}
        confirmLabel={texts.confirm}
        onConfirm={onConfirm}
        onCancel={() => setIsConfirming(false)}
        isLoading={request.isPending}
        error={request.error}
      />
    </>
  );
}
