import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useLanguage } from "@/lib/i18n";
import { useRuntime } from "@/lib/runtime";

type ProviderButtonsProps = {
  onResult: (result: Schemas["SignInResult"]) => Promise<void>;
};

export function ProviderButtons({ onResult }: ProviderButtonsProps) {
  const { t } = useTranslation();
  const locale = useLanguage();
  const { api, services } = useRuntime();
  const { socialSignIn } = services;
  const clients = api
    .useQuery("get", "/auth/providers")
    .data?.filter(client => client.platform === socialSignIn.platform);
  const createNonce = api.useMutation("post", "/auth/nonces");
  const createSession = api.useMutation("post", "/auth/social-sessions", {
    onSuccess: onResult,
  });
  const signIn = useMutation({
    async mutationFn(client: Schemas["ProviderClient"]): Promise<void> {
      const { nonce } = await createNonce.mutateAsync({});
      const idToken = await socialSignIn.requestIdToken(client, nonce);
      if (idToken === null) return;
      await createSession.mutateAsync({
        body: { provider: client.provider, id_token: idToken, nonce, locale },
      });
    },
  });

  if (!clients?.length) return null;
  return (
    <View className="-mt-1 gap-3">
      <Text variant="caption" className="text-center">
        {t("signIn.or")}
      </Text>
      <ErrorNotice error={signIn.error} />
      {clients.map(client => (
        <Button
          key={client.provider}
          variant="outline"
          icon={`logo-${client.provider}`}
          label={t(`signIn.providers.${client.provider}`)}
          onPress={() => signIn.mutate(client)}
          disabled={signIn.isPending}
          isLoading={
            signIn.isPending && signIn.variables.provider === client.provider
          }
        />
      ))}
    </View>
  );
}
