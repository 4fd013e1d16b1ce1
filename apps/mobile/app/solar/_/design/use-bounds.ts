import { useTranslation } from "react-i18next";

type Bounds = Record<
  "markUpperBound" | "markLowerBound",
  (value: string) => string
>;

/** Words a best-case figure as a limit, and leaves any other unchanged. */
export function useBounds(isBestCase: boolean): Bounds {
  const { t } = useTranslation();
  return {
    markUpperBound: value =>
      isBestCase ? t("solarDesign.upTo", { value }) : value,
    markLowerBound: value =>
      isBestCase ? t("solarDesign.atLeast", { value }) : value,
  };
}
