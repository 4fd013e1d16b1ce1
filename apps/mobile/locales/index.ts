import * as en from "./en";
import * as es from "./es";

type Features = typeof es;
type ErrorCodeOf<Feature> = Feature extends { errors: infer Errors }
  ? keyof Errors
  : never;

export type ErrorCode = ErrorCodeOf<Features[keyof Features]>;

/** Gathers each feature's `errors`, keyed by the API's error code, under one key. */
function buildTranslation(
  features: Features,
): Features & { errors: Record<ErrorCode, string> } {
  const errorGroups = Object.values(features).map(feature =>
    "errors" in feature ? feature.errors : {},
  );
  return { ...features, errors: Object.assign({}, ...errorGroups) };
}

export const resources = {
  es: { translation: buildTranslation(es) },
  en: { translation: buildTranslation(en) },
};

export function isErrorCode(code: string): code is ErrorCode {
  return code in resources.es.translation.errors;
}
