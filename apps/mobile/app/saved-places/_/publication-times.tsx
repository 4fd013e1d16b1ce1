import { View } from "react-native";

import { DataTime } from "@/components/stations/data-time";
import type { SavedPlace } from "@/lib/stations/saved-places";

type PublicationTimesProps = { places: SavedPlace[]; fetchedAt: number };

/** The time of the data, once for each kind of station in `places`. */
export function PublicationTimes({ places, fetchedAt }: PublicationTimesProps) {
  const timesByKind = new Map(
    places
      .flatMap(place => place.station ?? [])
      .map(station => [station.kind, station.published_at]),
  );
  if (timesByKind.size === 0) return null;
  return (
    <View className="gap-1 pb-3">
      {[...timesByKind].map(([kind, publishedAt]) => (
        <DataTime
          key={kind}
          kind={kind}
          publishedAt={publishedAt}
          fetchedAt={fetchedAt}
        />
      ))}
    </View>
  );
}
