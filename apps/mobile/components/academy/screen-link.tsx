import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useApi } from "@/lib/runtime";

import {
  type LinkedScreen,
  SCREEN_TARGETS,
  type SupplyTarget,
} from "./screen-targets";

type ScreenLinkProps = { screen: LinkedScreen };

/** The buttons that open the screen where the user applies a text. */
export function ScreenLink({ screen }: ScreenLinkProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const target = SCREEN_TARGETS[screen];
  const label = t(`academy.screens.${screen}`);
  if ("supplyKind" in target)
    return <SupplyLinks label={label} target={target} />;
  return (
    <Button
      variant="outline"
      label={label}
      onPress={() => target.openScreen(navigation)}
    />
  );
}

type SupplyLinksProps = { label: string; target: SupplyTarget };

function SupplyLinks({ label, target }: SupplyLinksProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useApi().useQuery("get", "/summary").data;
  if (!summary) {
    // Home shows why the supplies have not loaded, and offers a retry.
    return (
      <Button
        variant="outline"
        label={label}
        onPress={() =>
          navigation.navigate("Main", { screen: "Home" }, { pop: true })
        }
      />
    );
  }

  const supplies = summary.supplies.filter(
    supply => supply.kind === target.supplyKind,
  );
  if (supplies.length === 0) {
    return (
      <>
        <Text variant="caption">
          {t(`academy.supplyRequired.${target.supplyKind}`)}
        </Text>
        <ScreenLink screen="add_supply" />
      </>
    );
  }
  return supplies.map(supply => (
    <Button
      key={supply.supply_id}
      variant="outline"
      label={supplies.length === 1 ? label : `${label} · ${supply.alias}`}
      onPress={() => target.openScreen(navigation, supply.supply_id)}
    />
  ));
}
