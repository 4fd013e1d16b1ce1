import { Text } from "@/components/ui/text";

type ChartCaptionProps = {
  /** Describes the touched values. */
  selection: string | undefined;
  placeholder: string;
};

export function ChartCaption({ selection, placeholder }: ChartCaptionProps) {
  return (
    <Text variant={selection ? "label" : "caption"} aria-live="polite">
      {selection ?? placeholder}
    </Text>
  );
}
