import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import type { Schemas } from "@/lib/api/types";
import { useIsOnline } from "@/lib/use-is-online";

const LOW_RECOVERY_CODE_COUNT = 2;

type SecuritySectionProps = { account: Schemas["Account"] };

export function SecuritySection({ account }: SecuritySectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const count = account.recovery_code_count;
  return (
    <Section title={t("security.title")}>
      <SwitchRow
        label={t("security.twoFactor")}
        hint={
          account.two_factor
            ? t("security.enabledHint", { count })
            : t("security.disabledHint")
        }
        value={account.two_factor}
        disabled={!isOnline}
        onChange={isOn =>
          navigation.navigate(isOn ? "EnableTwoFactor" : "DisableTwoFactor")
        }
      />
      {account.two_factor && count <= LOW_RECOVERY_CODE_COUNT && (
        <Notice tone="warning" message={t("security.recovery.renew")} />
      )}
    </Section>
  );
}
