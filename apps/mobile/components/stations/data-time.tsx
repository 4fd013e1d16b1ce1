import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/lib/format";
import type { StationKind } from "@/lib/stations/station";
import { useNow } from "@/lib/use-now";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const MAX_RESPONSE_AGE_MS = 15 * MINUTE_MS;
// Past these ages, the server has missed several of the publisher's updates.
const MAX_PUBLICATION_AGES_MS = { fuel: 3 * HOUR_MS, ev: 72 * HOUR_MS };

type DataTimeProps = {
  kind: StationKind;
  publishedAt: string;
  /** When the server last answered, in epoch milliseconds. */
  fetchedAt: number;
};

/** Shows when the data was published, and whether it is stale. */
export function DataTime({ kind, publishedAt, fetchedAt }: DataTimeProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const isStale =
    now - fetchedAt > MAX_RESPONSE_AGE_MS ||
    now - Date.parse(publishedAt) > MAX_PUBLICATION_AGES_MS[kind];
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Text variant="caption">
        {t(`map.${kind}.publishedAt`, {
          time: formatter.formatDateTime(publishedAt),
        })}
      </Text>
      {isStale && <Badge tone="warning" label={t("common.stale")} />}
    </View>
  );
}
