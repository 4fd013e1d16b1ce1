import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { Screen } from "@/components/screen/screen";
import { useApi } from "@/lib/runtime";

import { buildCreateBody, EMPTY_VALUES } from "./_/form-values";
import { HomeSection } from "./_/home-section";
import { IdentitySection } from "./_/identity-section";
import { PowerSection } from "./_/power-section";
import { SupplyForm } from "./_/supply-form";
import { TariffSection } from "./_/tariff-section";

export function AddSupplyScreen({ navigation }: ScreenProps<"AddSupply">) {
  const { t } = useTranslation();
  const createSupply = useApi().useMutation("post", "/supplies", {
    onSuccess: supply => navigation.replace("Supply", { supplyId: supply.id }),
  });
  return (
    <Screen title={t("supply.add")}>
      <SupplyForm
        initialValues={EMPTY_VALUES}
        onSave={values =>
          createSupply.mutateAsync({ body: buildCreateBody(values) })
        }
      >
        <IdentitySection isCupsEditable />
        <PowerSection />
        <TariffSection />
        <HomeSection />
      </SupplyForm>
    </Screen>
  );
}
