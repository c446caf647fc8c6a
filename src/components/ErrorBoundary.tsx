import { Component, type ErrorInfo, type ReactNode } from "react";

import { i18n } from "../core/i18n";
import { ErrorState } from "./ErrorState";

export const RECOVERY_DELAY_MS = 2000;

interface Props {
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

/** Remounts its children without a tap, because a stage monitor is unattended. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };
  private recoveryTimer?: ReturnType<typeof setTimeout>;

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: Error, { componentStack }: ErrorInfo) {
    console.error("Render failed; remounting", error, componentStack);
    clearTimeout(this.recoveryTimer);
    this.recoveryTimer = setTimeout(this.remountChildren, RECOVERY_DELAY_MS);
  }

  componentWillUnmount() {
    clearTimeout(this.recoveryTimer);
  }

  private remountChildren = () => this.setState({ hasError: false });

  render() {
    return this.state.hasError ? (
      <ErrorState
        title={i18n.t("crash.title")}
        message={i18n.t("crash.message")}
        onRetry={this.remountChildren}
      />
    ) : (
      this.props.children
    );
  }
}
