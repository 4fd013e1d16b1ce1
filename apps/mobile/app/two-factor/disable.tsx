import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { TwoFactorCodeForm } from "@/components/form/two-factor-code-form";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { useApi } from "@/lib/runtime";
import { showToast } from "@/lib/toast";

export function DisableTwoFactorScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disableTwoFactor = useApi().useMutation(
    "post",
    "/account/two-factor/disable",
    {
      onSuccess: () => showToast(t("security.disable.done")),
    },
  );

  function submitCode(code: string): void {
    disableTwoFactor.mutate(
      { body: { code } },
      { onSuccess: () => navigation.goBack() },
    );
  }

  return (
    <Screen title={t("security.twoFactor")}>
      <ScrollContent>
        <Section title={t("security.disable.title")}>
          <Notice tone="warning" message={t("security.disable.warning")} />
          <TwoFactorCodeForm
            submitLabel={t("security.disable.submit")}
            request={disableTwoFactor}
            onSubmit={submitCode}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
