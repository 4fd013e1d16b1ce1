import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { useFormatter } from "@/lib/format";
import { useApi } from "@/lib/runtime";
import { useSupplyQuery } from "@/lib/supply";
import { showToast } from "@/lib/toast";

import { DeleteSupplyButton } from "./_/delete-supply-button";
import { buildFormValues, buildUpdateBody } from "./_/form-values";
import { HomeSection } from "./_/home-section";
import { IdentitySection } from "./_/identity-section";
import { PowerSection } from "./_/power-section";
import { SupplyForm } from "./_/supply-form";
import { TariffSection } from "./_/tariff-section";

export function EditSupplyScreen({
  navigation,
  route,
}: ScreenProps<"EditSupply">) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { supplyId, isTariffOnly } = route.params;
  const supplyQuery = useSupplyQuery(supplyId);
  const updateSupply = useApi().useMutation("patch", "/supplies/{supply_id}", {
    onSuccess: () => {
      showToast(t("supply.saved"));
      navigation.popTo("Supply", { supplyId });
    },
  });
  return (
    <Screen
      title={t("supply.edit")}
      action={
        !isTariffOnly && (
          <DeleteSupplyButton
            supplyId={supplyId}
            onDeleted={() => navigation.popToTop()}
          />
        )
      }
    >
      <QueryState query={supplyQuery}>
        {supply => (
          <SupplyForm
            initialValues={buildFormValues(supply, formatter)}
            onSave={values =>
              updateSupply.mutateAsync({
                params: { path: { supply_id: supplyId } },
                body: buildUpdateBody(values),
              })
            }
          >
            {!isTariffOnly && <IdentitySection />}
            {!isTariffOnly && <PowerSection />}
            <TariffSection />
            {!isTariffOnly && <HomeSection />}
          </SupplyForm>
        )}
      </QueryState>
    </Screen>
  );
}
