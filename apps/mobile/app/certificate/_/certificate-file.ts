import { findOrDownloadFile } from "@/lib/api/download";
import type { Schemas } from "@/lib/api/types";
import { buildUpload } from "@/lib/api/upload";
import type { Runtime } from "@/lib/runtime";

import { buildCertificateHtml, PAGE_SIZE } from "./certificate-html";
import type { CertificateTexts } from "./use-certificate-texts";

const FILE_NAME = "certificado-tarifaro.pdf";
const MIME_TYPE = "application/pdf";

/** Prints the certificate and stores it in the user's account. */
export async function createCertificate(
  { client, services }: Runtime,
  courseId: string,
  score: number,
  texts: CertificateTexts,
): Promise<Schemas["CertificateDetail"]> {
  const content = await services.pdfPrinter.printHtml(
    buildCertificateHtml(texts),
    PAGE_SIZE,
  );
  const upload = buildUpload(
    { holder_name: texts.holderName, score: String(score) },
    { name: FILE_NAME, content },
  );
  const { data, error } = await client.POST(
    "/courses/{course_id}/certificate",
    {
      params: { path: { course_id: courseId } },
      ...upload,
      body: { ...upload.body, score },
    },
  );
  if (!data) throw error;
  return data;
}

/** Downloads the stored PDF, unless the phone has it, and opens the share sheet. */
export async function shareCertificate(
  { client, services }: Runtime,
  certificateId: string,
): Promise<void> {
  const uri = await findOrDownloadFile(services, {
    path: `certificates/${certificateId}/${FILE_NAME}`,
    mimeType: MIME_TYPE,
    sendRequest: () =>
      client.GET("/certificates/{certificate_id}/file", {
        params: { path: { certificate_id: certificateId } },
        parseAs: "arrayBuffer",
      }),
  });
  await services.fileSharer.shareFile(uri, MIME_TYPE);
}
