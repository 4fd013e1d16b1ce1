import { useTranslation } from "react-i18next";

type BestCaseLabels = Record<
  "markUpperBound" | "markLowerBound",
  (value: string) => string
>;

/** Words a best-case figure as a limit, and leaves any other unchanged. */
export function useBestCaseLabels(isBestCase: boolean): BestCaseLabels {
  const { t } = useTranslation();
  return {
    markUpperBound: value =>
      isBestCase ? t("solarDesign.upTo", { value }) : value,
    markLowerBound: value =>
      isBestCase ? t("solarDesign.atLeast", { value }) : value,
  };
}
