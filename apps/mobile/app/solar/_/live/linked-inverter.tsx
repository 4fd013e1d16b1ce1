import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import type { Schemas } from "@/lib/api/types";

import { GaugeGrid } from "./gauge-grid";
import { TodayChart } from "./today-chart";
import { UnlinkButton } from "./unlink-button";
import { useLiveUpdates } from "./use-live-updates";
import { useReadingAge } from "./use-reading-age";

type LinkedInverterProps = {
  supply: Schemas["Supply"];
  link: Schemas["SolarLinkState"];
};

export function LinkedInverter({ supply, link }: LinkedInverterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStale = useReadingAge(link.last_reading)?.isStale ?? false;
  const maker = t(`solar.makers.${link.maker}.cloud`);
  useLiveUpdates(supply.id);

  function openLinkForm(): void {
    navigation.navigate("InverterLink", {
      supplyId: supply.id,
      maker: link.maker,
    });
  }

  return (
    <>
      {link.status === "auth_failed" && (
        <>
          <Notice tone="error" message={t("solar.authFailed", { maker })} />
          <Button
            needsServer
            label={t("solar.relink")}
            onPress={openLinkForm}
          />
        </>
      )}
      {link.status === "unreachable" && (
        <Notice tone="warning" message={t("solar.unreachable", { maker })} />
      )}
      <GaugeGrid
        reading={link.last_reading}
        contractedKw={supply.power_p1_kw ?? 0}
        isStale={isStale}
      />
      <TodayChart day={link.today} />
      <Section title={maker} description={t("solar.pollingHint")}>
        <Button
          needsServer
          variant="outline"
          label={t("solar.editLink")}
          onPress={openLinkForm}
        />
        <UnlinkButton supplyId={supply.id} linkId={link.id} />
      </Section>
    </>
  );
}
