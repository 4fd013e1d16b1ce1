import * as ProgressPrimitive from "@rn-primitives/progress";

const STYLES = {
  plain: { track: "bg-secondary", indicator: "bg-primary" },
  brand: { track: "bg-brand-dark", indicator: "bg-accent" },
};

type ProgressProps = {
  label: string;
  value: number;
  max: number;
  /** The variant of the card that holds the bar. */
  variant?: keyof typeof STYLES;
};

export function Progress({
  label,
  value,
  max,
  variant = "plain",
}: ProgressProps) {
  return (
    <ProgressPrimitive.Root
      aria-label={label}
      value={value}
      max={max}
      className={`h-2 overflow-hidden rounded-full ${STYLES[variant].track}`}
    >
      <ProgressPrimitive.Indicator
        className={`h-full rounded-full ${STYLES[variant].indicator}`}
        style={{ width: `${(100 * value) / max}%` }}
      />
    </ProgressPrimitive.Root>
  );
}
