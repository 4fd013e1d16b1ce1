import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { Screen } from "@/components/screen/screen";
import { loadInverterCredentials } from "@/lib/inverter-credentials";
import { useServices } from "@/lib/runtime";

import { LinkForm } from "./_/link-form";
import { buildInitialValues, type LinkValues } from "./_/link-values";

export function InverterLinkScreen({
  route,
  navigation,
}: ScreenProps<"InverterLink">) {
  const { t } = useTranslation();
  const { supplyId, maker } = route.params;
  const { secureStorage } = useServices();
  // Not a query, because the query cache is persisted without encryption.
  const [initialValues, setInitialValues] = useState<LinkValues>();
  useEffect(() => {
    loadInverterCredentials(secureStorage, supplyId).then(credentials =>
      setInitialValues(buildInitialValues(maker, credentials)),
    );
  }, [secureStorage, supplyId, maker]);
  return (
    <Screen title={t("solar.link.title")}>
      {initialValues && (
        <LinkForm
          supplyId={supplyId}
          initialValues={initialValues}
          onLinked={() => navigation.popToTop()}
        />
      )}
    </Screen>
  );
}
