import { useTranslation } from "react-i18next";

import { useApi } from "@/lib/runtime";
import { showToast } from "@/lib/toast";

import { DesignEditor } from "./design-editor";
import { useDesignForm } from "./design-form";
import { SavedDesignList } from "./saved-design-list";

const INITIAL_INSTALLATION = {
  kwp: 3,
  tilt: 30,
  azimuth: 180,
  battery_kwh: 0,
  cost_eur: null,
};

type DesignerPanelProps = { supplyId: string };

export function DesignerPanel({ supplyId }: DesignerPanelProps) {
  const { t } = useTranslation();
  const form = useDesignForm(INITIAL_INSTALLATION);
  const createDesign = useApi().useMutation(
    "post",
    "/supplies/{supply_id}/solar-designs",
    {
      onSuccess: () => showToast(t("solarDesign.saved")),
    },
  );
  return (
    <>
      <DesignEditor
        supplyId={supplyId}
        form={form}
        onSave={body =>
          createDesign.mutate({
            params: { path: { supply_id: supplyId } },
            body,
          })
        }
        isSaving={createDesign.isPending}
        saveError={createDesign.error}
      />
      <SavedDesignList supplyId={supplyId} />
    </>
  );
}
