import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Chevron } from "@/components/ui/chevron";
import { ErrorNotice } from "@/components/ui/error-notice";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListItem } from "@/components/ui/list-item";
import { SectionHeading } from "@/components/ui/section-heading";
import { useFormatter } from "@/lib/format";
import { useApi } from "@/lib/runtime";

import { SavingTiles } from "./saving-tiles";

type SavedDesignListProps = { supplyId: string };

export function SavedDesignList({ supplyId }: SavedDesignListProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { data: designs, error } = useApi().useQuery(
    "get",
    "/supplies/{supply_id}/solar-designs",
    {
      params: { path: { supply_id: supplyId } },
    },
  );
  if (!designs?.length && !error) return null;
  return (
    <>
      <SectionHeading title={t("solarDesign.list.title")} />
      <ErrorNotice error={error} />
      {designs?.map(design => (
        <Card
          key={design.id}
          onPress={() =>
            navigation.navigate("SolarDesign", { supplyId, design })
          }
        >
          <ListItem
            leading={<IconDisc name="sunny" />}
            title={t(
              design.battery_kwh
                ? "solarDesign.list.withBattery"
                : "solarDesign.list.withoutBattery",
              {
                panels: formatter.formatQuantity(design.kwp, "kWp", 2),
                battery: formatter.formatQuantity(design.battery_kwh, "kWh", 2),
              },
            )}
            description={t("solarDesign.list.description", {
              production: formatter.formatQuantity(
                design.results.production_kwh,
                "kWh",
              ),
              date: formatter.formatDate(design.calculated_at),
            })}
            trailing={<Chevron />}
          />
          {design.results.saving_eur !== null && (
            <SavingTiles
              saving={design.results}
              isBestCase={design.results.is_best_case}
            />
          )}
        </Card>
      ))}
    </>
  );
}
