import { Text } from "./text";

type SectionHeadingProps = { title: string };

/** The title of a group of cards. */
export function SectionHeading({ title }: SectionHeadingProps) {
  return (
    <Text variant="heading" role="heading" className="pt-1">
      {title}
    </Text>
  );
}
