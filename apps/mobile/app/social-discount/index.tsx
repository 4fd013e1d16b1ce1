import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { showFieldErrors } from "@/lib/forms";
import { useApi } from "@/lib/runtime";

import { ApplicantFields } from "./_/applicant-fields";
import { buildApplicantBody, useApplicantForm } from "./_/applicant-form";
import { AssessmentResult } from "./_/assessment-result";

export function SocialDiscountScreen() {
  const { t } = useTranslation();
  const form = useApplicantForm();
  const assessment = useApi().useMutation(
    "post",
    "/social-discount/assessments",
    {
      meta: { isReadOnly: true },
      onError: error => showFieldErrors(form, error),
    },
  );
  return (
    <Screen title={t("socialDiscount.title")}>
      {assessment.data ? (
        <ScrollContent key="result">
          <AssessmentResult assessment={assessment.data} />
          <Button
            variant="outline"
            label={t("socialDiscount.changeAnswers")}
            onPress={assessment.reset}
          />
        </ScrollContent>
      ) : (
        <ScrollContent key="form">
          <ApplicantFields control={form.control} />
          <ErrorNotice error={assessment.error} />
          <Button
            needsServer
            label={t("socialDiscount.submit")}
            onPress={form.handleSubmit(values =>
              assessment.mutate({ body: buildApplicantBody(values) }),
            )}
            isLoading={assessment.isPending}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
