import type { PickedFile } from "@/lib/service-types/files";

type Upload<Fields> = {
  body: Fields & { file: string };
  bodySerializer: () => FormData;
};

/** Builds the options of a multipart request. The schema types a binary part as a string. */
export function buildUpload<Fields extends Record<string, string>>(
  fields: Fields,
  file: PickedFile,
): Upload<Fields> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append("file", file.content);
  return { body: { ...fields, file: file.name }, bodySerializer: () => form };
}
