import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Card } from "@/components/ui/card";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListItem } from "@/components/ui/list-item";
import { useFormatter } from "@/lib/format";
import { useApi } from "@/lib/runtime";

import { LanguageSection } from "./_/language-section";
import { SignOutButton } from "./_/sign-out-button";

export function AccountScreen() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const accountQuery = useApi().useQuery("get", "/account");
  return (
    <Screen isMainTab title={t("account.title")}>
      <ScrollContent isRefreshable>
        <QueryState isInline query={accountQuery}>
          {account => (
            <Card>
              <ListItem
                leading={<IconDisc name="person" />}
                title={account.email}
                description={t("account.memberSince", {
                  month: formatter.formatDate(account.created_at, "monthYear"),
                })}
              />
            </Card>
          )}
        </QueryState>
        <LanguageSection />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
