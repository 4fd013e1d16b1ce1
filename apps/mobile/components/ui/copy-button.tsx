import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { showToast } from "@/lib/toast";

import { Button } from "./button";

type CopyButtonProps = { label: string; text: string };

export function CopyButton({ label, text }: CopyButtonProps) {
  const { t } = useTranslation();

  async function copyText(): Promise<void> {
    await setStringAsync(text);
    showToast(t("common.copied"));
  }

  return (
    <Button
      variant="outline"
      icon="copy-outline"
      label={label}
      onPress={copyText}
    />
  );
}
