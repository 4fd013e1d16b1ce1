import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TwoFactorCodeForm } from "@/components/form/two-factor-code-form";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/runtime";

type ChallengeFormProps = {
  challengeToken: string;
  onResult: (result: Schemas["SignInResult"]) => Promise<void>;
  onRestart: () => void;
};

export function ChallengeForm({
  challengeToken,
  onResult,
  onRestart,
}: ChallengeFormProps) {
  const { t } = useTranslation();
  const signIn = useApi().useMutation("post", "/auth/two-factor-sessions", {
    onSuccess: onResult,
  });
  return (
    <>
      <View className="-my-2 -ml-3 flex-row items-center">
        <IconButton
          icon="chevron-back"
          label={t("common.back")}
          onPress={onRestart}
        />
        <Text variant="heading" role="heading" className="flex-1">
          {t("security.twoFactor")}
        </Text>
      </View>
      <TwoFactorCodeForm
        submitLabel={t("signIn.submit")}
        request={signIn}
        onSubmit={code =>
          signIn.mutate({ body: { challenge_token: challengeToken, code } })
        }
      />
    </>
  );
}
