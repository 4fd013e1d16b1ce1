import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen/screen";
import { IconButton } from "@/components/ui/icon-button";
import { useApi } from "@/lib/runtime";

import { StationBrowser } from "./_/station-browser";
import { useStoredFilter } from "./_/use-stored-filter";

export function MapScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useStoredFilter();
  // Caches the saved places for offline use, even if the area has no station to star.
  useApi().useQuery("get", "/saved-places");
  if (!filter) return null;
  return (
    <Screen
      isMainTab
      title={t("map.tab")}
      action={
        <IconButton
          icon="star"
          label={t("map.saved.title")}
          onPress={() =>
            navigation.navigate("SavedPlaces", { fuel: filter.fuel })
          }
        />
      }
    >
      <StationBrowser filter={filter} onFilterChange={setFilter} />
    </Screen>
  );
}
