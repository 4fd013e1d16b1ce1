import { Component, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { i18n } from "@/lib/i18n";

type ErrorBoundaryProps = { onReset: () => void; children: ReactNode };
type ErrorBoundaryState = { hasFailed: boolean };

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  resetError = (): void => {
    this.props.onReset();
    this.setState({ hasFailed: false });
  };

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-background p-4">
        <EmptyState
          icon="warning-outline"
          title={i18n.t("common.crash.title")}
          message={i18n.t("common.crash.message")}
        >
          <Button label={i18n.t("common.retry")} onPress={this.resetError} />
        </EmptyState>
      </View>
    );
  }
}
