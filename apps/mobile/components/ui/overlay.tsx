import type { ReactNode } from "react";
import { Modal, View } from "react-native";

import { mergeClasses } from "@/lib/class-names";

type OverlayProps = {
  isOpen: boolean;
  onClose: () => void;
  className?: string;
  children: ReactNode;
};

/** A modal over a full-screen scrim. Android's back button calls `onClose`. */
export function Overlay({
  isOpen,
  onClose,
  className,
  children,
}: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isOpen}
      onRequestClose={onClose}
    >
      <View className={mergeClasses("flex-1 bg-scrim/60", className)}>
        {children}
      </View>
    </Modal>
  );
}
