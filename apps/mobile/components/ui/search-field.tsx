import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Input } from "./input";

type SearchFieldProps = {
  label: string;
  maxLength?: number;
  value: string;
  onChange: (text: string) => void;
};

export function SearchField({
  label,
  maxLength,
  value,
  onChange,
}: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View className="justify-center">
      <Input
        aria-label={label}
        placeholder={label}
        inputMode="search"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={maxLength}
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
            label={t("common.clearSearch")}
            onPress={() => onChange("")}
          />
        </View>
      )}
    </View>
  );
}
