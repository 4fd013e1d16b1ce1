import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";

import { filterSchema, type StationFilter } from "@/lib/stations/filter";

const FILTER_KEY = "map-filter";

async function loadFilter(): Promise<StationFilter> {
  try {
    const json = await AsyncStorage.getItem(FILTER_KEY);
    return filterSchema.parse(JSON.parse(json ?? "{}"));
  } catch (error) {
    console.error(`Reading ${FILTER_KEY} failed.`, error);
    return filterSchema.parse({});
  }
}

/** The filter is undefined until it has been read from storage. */
export function useStoredFilter(): [
  StationFilter | undefined,
  (filter: StationFilter) => void,
] {
  const [filter, setFilter] = useState<StationFilter>();

  useEffect(() => {
    loadFilter().then(setFilter);
  }, []);

  function saveFilter(newFilter: StationFilter): void {
    setFilter(newFilter);
    AsyncStorage.setItem(FILTER_KEY, JSON.stringify(newFilter));
  }

  return [filter, saveFilter];
}
