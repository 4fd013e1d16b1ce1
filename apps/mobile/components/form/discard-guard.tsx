import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/ui/confirm-dialog";

const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

type DiscardGuardProps = { hasChanges: boolean };

/** Asks before a back action discards a form. After saving, leave with `replace` or `popTo`. */
export function DiscardGuard({ hasChanges }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [backAction, setBackAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setBackAction(action);
    else navigation.dispatch(action);
  });
  return (
    <ConfirmDialog
      isOpen={backAction !== null}
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      onConfirm={() => {
        setBackAction(null);
        if (backAction) navigation.dispatch(backAction);
      }}
      onCancel={() => setBackAction(null)}
    />
  );
}
