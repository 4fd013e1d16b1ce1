import { useSyncExternalStore } from "react";
import { AccessibilityInfo } from "react-native";

let message: string | null = null;
const listeners = new Set<() => void>();

function setMessage(newMessage: string | null): void {
  message = newMessage;
  for (const listener of listeners) listener();
}

function addListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function showToast(text: string): void {
  setMessage(text);
  AccessibilityInfo.announceForAccessibility(text);
}

export function hideToast(): void {
  setMessage(null);
}

export function useToastMessage(): string | null {
  return useSyncExternalStore(addListener, () => message);
}
