import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { LinkCard } from "@/components/ui/link-card";
import { useApi } from "@/lib/runtime";

import { AlertBell } from "./_/alert-bell";
import { PriceCard } from "./_/price-card";
import { SupplyList } from "./_/supply-list";
import { Welcome } from "./_/welcome";

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summaryQuery = useApi().useQuery("get", "/summary");
  return (
    <Screen isMainTab title="Tarifaro" action={<AlertBell />}>
      <ScrollContent isRefreshable>
        <QueryState isInline query={summaryQuery}>
          {({ supplies }) =>
            supplies.length === 0 ? (
              <Welcome />
            ) : (
              <SupplyList supplies={supplies} />
            )
          }
        </QueryState>
        <PriceCard />
        <LinkCard
          icon="people-outline"
          title={t("socialDiscount.title")}
          description={t("socialDiscount.teaser")}
          onPress={() => navigation.navigate("SocialDiscount")}
        />
      </ScrollContent>
    </Screen>
  );
}
