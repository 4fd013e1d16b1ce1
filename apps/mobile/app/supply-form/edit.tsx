import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { useFormatter } from "@/lib/format";
import { useApi } from "@/lib/runtime";
import { useSupplyQuery } from "@/lib/supply";
import { showToast } from "@/lib/toast";

import { DeleteSupplyButton } from "./_/delete-supply-button";
import { buildFormValues } from "./_/form-values";
import { buildUpdateBody } from "./_/request-body";
import { SupplyForm } from "./_/supply-form";
import { SupplySections } from "./_/supply-sections";
import { TariffSection } from "./_/tariff-section";

export function EditSupplyScreen({
  navigation,
  route,
}: ScreenProps<"EditSupply">) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { supplyId, missingData } = route.params;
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
        !missingData && (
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
            {missingData && missingData !== "annual_gas_kwh" ? (
              <TariffSection />
            ) : (
              <SupplySections />
            )}
          </SupplyForm>
        )}
      </QueryState>
    </Screen>
  );
}
