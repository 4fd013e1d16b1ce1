import { getErrorMessage } from "@/lib/api/errors";

import { Notice } from "./notice";

type ErrorNoticeProps = { error: unknown };

/** Explains a failed request. Renders nothing without an error. */
export function ErrorNotice({ error }: ErrorNoticeProps) {
  return error ? (
    <Notice tone="error" message={getErrorMessage(error)} />
  ) : null;
}
