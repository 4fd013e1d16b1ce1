import { useTranslation } from "react-i18next";

import { TwoFactorCodeForm } from "@/components/form/two-factor-code-form";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Section } from "@/components/ui/section";
import { useApi } from "@/lib/runtime";

import { KeySection } from "./_/key-section";
import { RecoveryCodes } from "./_/recovery-codes";

export function EnableTwoFactorScreen() {
  const { t } = useTranslation();
  const api = useApi();
  // A refetch would replace the key that the user has just copied, and a secret is not cached.
  const keyQuery = api.useQuery(
    "post",
    "/account/two-factor/setup",
    undefined,
    {
      staleTime: "static",
      gcTime: 0,
    },
  );
  const enableTwoFactor = api.useMutation("post", "/account/two-factor/enable");
  return (
    <Screen title={t("security.twoFactor")}>
      <ScrollContent>
        {enableTwoFactor.data ? (
          <RecoveryCodes codes={enableTwoFactor.data.recovery_codes} />
        ) : (
          <QueryState isInline query={keyQuery}>
            {authenticatorKey => (
              <>
                <KeySection authenticatorKey={authenticatorKey} />
                <Section title={t("security.enable.confirmTitle")}>
                  <TwoFactorCodeForm
                    isSetup
                    submitLabel={t("security.enable.submit")}
                    request={enableTwoFactor}
                    onSubmit={code =>
                      enableTwoFactor.mutate({ body: { code } })
                    }
                  />
                </Section>
              </>
            )}
          </QueryState>
        )}
      </ScrollContent>
    </Screen>
  );
}
