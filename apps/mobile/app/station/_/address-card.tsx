import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListItem } from "@/components/ui/list-item";
import { copyText } from "@/lib/clipboard";
import type { Station } from "@/lib/stations/station";

type AddressCardProps = { station: Station };

export function AddressCard({ station }: AddressCardProps) {
  const { t } = useTranslation();
  const town = `${station.postcode} ${station.municipality}`.trim();
  return (
    <Card>
      <ListItem
        leading={<IconDisc name="location" />}
        title={station.address}
        description={town}
        trailing={
          <IconButton
            icon="copy-outline"
            label={t("map.station.copyAddress")}
            onPress={() => copyText(`${station.address}, ${town}`)}
          />
        }
      />
    </Card>
  );
}
