import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { DiscardGuard } from "@/components/form/discard-guard";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { DeleteButton } from "@/components/ui/delete-button";
import { useApi } from "@/lib/runtime";
import { showToast } from "@/lib/toast";

import { DesignEditor } from "./_/design/design-editor";
import { useDesignForm } from "./_/design/design-form";

export function SavedDesignScreen({
  route,
  navigation,
}: ScreenProps<"SolarDesign">) {
  const { t } = useTranslation();
  const { supplyId, design } = route.params;
  const form = useDesignForm(design);
  const { isDirty } = useFormState({ control: form.control });
  const updateDesign = useApi().useMutation(
    "put",
    "/solar-designs/{design_id}",
    {
      onSuccess: () => {
        showToast(t("solarDesign.saved"));
        navigation.popToTop();
      },
    },
  );
  const deleteDesign = useApi().useMutation(
    "delete",
    "/solar-designs/{design_id}",
  );
  const params = { path: { design_id: design.id } };
  return (
    <Screen
      title={t("solarDesign.savedTitle")}
      subtitle={t("solarDesign.savedSubtitle")}
      action={
        <DeleteButton
          texts={t("solarDesign.delete", { returnObjects: true })}
          onDelete={() => deleteDesign.mutateAsync({ params })}
          onDeleted={() => navigation.popToTop()}
        />
      }
    >
      <ScrollContent isRefreshable>
        <DesignEditor
          supplyId={supplyId}
          form={form}
          onSave={body => updateDesign.mutate({ params, body })}
          isSaving={updateDesign.isPending}
          saveError={updateDesign.error}
        />
      </ScrollContent>
      <DiscardGuard hasChanges={isDirty} />
    </Screen>
  );
}
