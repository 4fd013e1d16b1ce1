import { selectionAsync } from "expo-haptics";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { useApi } from "@/lib/runtime";
import {
  type SavedPlace,
  useChangeSavedPlace,
} from "@/lib/stations/saved-places";
import { isSameStation } from "@/lib/stations/station";

type SaveButtonProps = { place: SavedPlace };

export function SaveButton({ place }: SaveButtonProps) {
  const { t } = useTranslation();
  const changeSavedPlace = useChangeSavedPlace();
  const { data: places = [] } = useApi().useQuery("get", "/saved-places");
  const isSaved = places.some(other => isSameStation(other, place));

  function toggleSaved(): void {
    selectionAsync();
    changeSavedPlace({ place, isSaved: !isSaved });
  }

  return (
    <IconButton
      icon={isSaved ? "star" : "star-outline"}
      label={t(isSaved ? "map.saved.remove" : "map.saved.add", {
        name: place.name,
      })}
      onPress={toggleSaved}
    />
  );
}
