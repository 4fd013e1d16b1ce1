import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";

import { QueryState } from "@/components/query-state";
import { ListContent } from "@/components/screen/list-content";
import { Screen } from "@/components/screen/screen";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { SearchField } from "@/components/ui/search-field";
import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/runtime";
import { matchesSearch } from "@/lib/search";

import { TariffRow } from "./tariff-row";

type TariffPickerProps = {
  kind: Schemas["TariffSummary"]["kind"];
  onSelect: (tariff: Schemas["TariffSummary"]) => void;
  onClose: () => void;
};

export function TariffPicker({ kind, onSelect, onClose }: TariffPickerProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const tariffsQuery = useApi().useQuery("get", "/tariffs", {
    params: { query: { kind } },
  });
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}
    >
      <Screen title={t("supply.tariff.title")} onBack={onClose}>
        <View className="px-4 pb-3">
          <SearchField
            label={t("supply.tariff.searchLabel")}
            value={search}
            onChange={setSearch}
          />
        </View>
        <QueryState query={tariffsQuery}>
          {tariffs => (
            <ListContent
              data={tariffs.filter(tariff =>
                matchesSearch(`${tariff.supplier} ${tariff.name}`, search),
              )}
              keyExtractor={tariff => tariff.id}
              renderItem={({ item }) => (
                <Card onPress={() => onSelect(item)}>
                  <TariffRow tariff={item} />
                </Card>
              )}
              ListEmptyComponent={
                <EmptyState
                  icon="search"
                  title={t("supply.tariff.notFound")}
                  message={t("supply.tariff.notFoundHint")}
                />
              }
            />
          )}
        </QueryState>
      </Screen>
    </Modal>
  );
}
