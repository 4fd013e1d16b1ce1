import { useTranslation } from "react-i18next";

import { popToPreviousScreen } from "@/app/navigation/pop-to-previous-screen";
import type { ScreenProps } from "@/app/navigation/routes";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { useFormatter } from "@/lib/format";
import { useApi } from "@/lib/runtime";
import { useSupplyQuery } from "@/lib/supply";
import { showToast } from "@/lib/toast";

import { DeleteSupplyButton } from "./_/delete-supply-button";
import { buildFormValues, selectTariffSource } from "./_/form-values";
import { MissingDataSection } from "./_/missing-data-section";
import { buildUpdateBody } from "./_/request-body";
import { SupplyForm } from "./_/supply-form";
import { SupplySections } from "./_/supply-sections";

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
      navigation.dispatch(popToPreviousScreen);
    },
  });
  return (
    <Screen
      title={t("supply.edit")}
      subtitle={supplyQuery.data?.alias}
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
            initialValues={selectTariffSource(
              buildFormValues(supply, formatter),
              missingData,
            )}
            onSave={values =>
              updateSupply.mutateAsync({
                params: { path: { supply_id: supplyId } },
                body: buildUpdateBody(values),
              })
            }
          >
            {missingData ? (
              <MissingDataSection supply={supply} missingData={missingData} />
            ) : (
              <SupplySections />
            )}
          </SupplyForm>
        )}
      </QueryState>
    </Screen>
  );
}
