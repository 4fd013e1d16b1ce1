import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { TextField } from "@/components/form/text-field";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Notice } from "@/components/ui/notice";
import type { Course } from "@/lib/academy";
import type { Schemas } from "@/lib/api/types";
import { useRuntime } from "@/lib/runtime";

import { createCertificate, shareCertificate } from "./certificate-file";
import { CertificatePreview } from "./certificate-preview";
import { useCertificateTexts } from "./use-certificate-texts";

const MAX_NAME_LENGTH = 80;

type CertificateFormProps = {
  course: Course;
  result: Schemas["BestQuizResult"];
};

export function CertificateForm({ course, result }: CertificateFormProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const stored = course.certificate;
  const form = useForm({
    resolver: zodResolver(
      z.object({
        holder_name: z
          .string()
          .trim()
          .min(1, t("academy.certificate.nameRequired")),
      }),
    ),
    defaultValues: { holder_name: stored?.holder_name ?? "" },
  });
  const holderName = useWatch({
    control: form.control,
    name: "holder_name",
  }).trim();
  const texts = useCertificateTexts(holderName, course.title, result);
  const isStored =
    stored?.holder_name === holderName && stored.score === result.score;
  const download = useMutation({
    mutationFn: async () => {
      const certificate = isStored
        ? stored
        : await createCertificate(runtime, course.id, result.score, texts);
      await shareCertificate(runtime, certificate.id);
    },
  });
  return (
    <>
      <CertificatePreview texts={texts} />
      <Card>
        <TextField
          control={form.control}
          name="holder_name"
          label={t("academy.certificate.name")}
          hint={t("academy.certificate.nameHint")}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
        />
      </Card>
      <ErrorNotice error={download.error} />
      <Button
        needsServer={!isStored}
        icon={isStored ? "share-outline" : "download-outline"}
        label={t(
          isStored
            ? "academy.certificate.share"
            : "academy.certificate.download",
        )}
        onPress={form.handleSubmit(() => download.mutate())}
        isLoading={download.isPending}
      />
      {isStored && (
        <Notice
          icon="checkmark-circle-outline"
          message={t("academy.certificate.stored")}
        />
      )}
    </>
  );
}
