import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Input } from "@/components/ui/input";

// A search without results becomes the subject of a ticket, which has this limit.
const MAX_SEARCH_LENGTH = 120;

type SearchFieldProps = { value: string; onChange: (text: string) => void };

export function SearchField({ value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View className="justify-center">
      <Input
        aria-label={t("support.faq.searchLabel")}
        placeholder={t("support.faq.searchLabel")}
        inputMode="search"
        returnKeyType="search"
        autoCapitalize="none"
        maxLength={MAX_SEARCH_LENGTH}
        value={value}
        onChangeText={onChange}
        className="px-12"
      />
      <View className="pointer-events-none absolute left-4">
        <Icon name="search" color="muted-foreground" />
      </View>
      {value !== "" && (
        <View className="absolute right-1">
          <IconButton
            icon="close"
            label={t("support.faq.clear")}
            onPress={() => onChange("")}
          />
        </View>
      )}
    </View>
  );
}
