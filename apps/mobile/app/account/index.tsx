import { useTranslation } from "react-i18next";

import { ThresholdLink } from "@/components/alerts/threshold-link";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { useApi } from "@/lib/runtime";

import { DeleteAccountButton } from "./_/delete-account-button";
import { ExportSection } from "./_/export-section";
import { LanguageSection } from "./_/language-section";
import { PrivacySection } from "./_/privacy-section";
import { ProfileCard } from "./_/profile-card";
import { SecuritySection } from "./_/security-section";
import { SignOutButton } from "./_/sign-out-button";

export function AccountScreen() {
  const { t } = useTranslation();
  const accountQuery = useApi().useQuery("get", "/account");
  return (
    <Screen isMainTab title={t("account.title")}>
      <ScrollContent isRefreshable>
        <QueryState isInline query={accountQuery}>
          {account => (
            <>
              <ProfileCard account={account} />
              <ThresholdLink />
              <SecuritySection account={account} />
            </>
          )}
        </QueryState>
        <LanguageSection />
        <PrivacySection />
        <ExportSection />
        <SignOutButton />
        <DeleteAccountButton />
      </ScrollContent>
    </Screen>
  );
}
