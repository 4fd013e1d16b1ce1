import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListItem } from "@/components/ui/list-item";
import type { Station } from "@/lib/stations/station";
import { showToast } from "@/lib/toast";

type AddressCardProps = { station: Station };

export function AddressCard({ station }: AddressCardProps) {
  const { t } = useTranslation();
  const town = `${station.postcode} ${station.municipality}`.trim();

  async function copyAddress(): Promise<void> {
    await setStringAsync(`${station.address}, ${town}`);
    showToast(t("common.copied"));
  }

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
            onPress={copyAddress}
          />
        }
      />
    </Card>
  );
}
