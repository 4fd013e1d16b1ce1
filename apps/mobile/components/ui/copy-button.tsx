import { copyText } from "@/lib/clipboard";

import { Button } from "./button";

type CopyButtonProps = { label: string; text: string };

export function CopyButton({ label, text }: CopyButtonProps) {
  return (
    <Button
      variant="outline"
      icon="copy-outline"
      label={label}
      onPress={() => copyText(text)}
    />
  );
}
