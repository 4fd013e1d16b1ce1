import { useState } from "react";
import { Pressable } from "react-native";

import type { ChoiceProps } from "./choice";
import { Icon } from "./icon";
import { OptionSheet } from "./option-sheet";
import { Text } from "./text";

type SelectChipProps<Value extends string> = ChoiceProps<Value> & {
  /** The option that filters nothing. While it is selected, the chip shows `label`. */
  emptyValue?: Value;
};

/** Shows the selected option, and opens the others in a sheet. */
export function SelectChip<Value extends string>({
  emptyValue,
  ...props
}: SelectChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = props.options.find(option => option.value === props.value);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${props.label}: ${selected?.label}`}
        onPress={() => setIsOpen(true)}
        className="min-h-11 shrink flex-row items-center gap-1 rounded-full bg-primary pr-3 pl-4 active:opacity-70"
      >
        <Text
          variant="label"
          numberOfLines={1}
          className="shrink text-primary-foreground"
        >
          {props.value === emptyValue ? props.label : selected?.label}
        </Text>
        <Icon name="chevron-down" color="primary-foreground" size={16} />
      </Pressable>
      <OptionSheet
        {...props}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
