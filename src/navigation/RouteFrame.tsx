import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ErrorBoundary } from "../components/ErrorBoundary";
import { ToastHost } from "../components/ToastHost";

interface Props {
  children: ReactNode;
}

/** The focused route hosts the toast, because iOS draws modal routes above the root view. */
export function RouteFrame({ children }: Props) {
  const isFocused = useIsFocused();
  return (
    <>
      <ErrorBoundary>{children}</ErrorBoundary>
      {isFocused && <ToastHost />}
    </>
  );
}
