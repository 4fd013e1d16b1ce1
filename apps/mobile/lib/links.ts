import { openURL } from "expo-linking";

import { i18n } from "@/lib/i18n";
import { showToast } from "@/lib/toast";

export function openLink(url: string): void {
  openURL(url).catch(() => showToast(i18n.t("common.linkFailed")));
}
