import { useRef, useState } from "react";

import { useAppServices } from "../../../hooks/useAppServices";
import { classifySignInError, type SignInFailure } from "../signInFailure";

const SLOW_REQUEST_MS = 5000;

/** Runs one sign-in request at a time, and keeps its progress and failure. */
export function useSignInRequest() {
  const { adapters } = useAppServices();
  const [progress, setProgress] = useState<"idle" | "pending" | "slow">("idle");
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  // Autofill can submit twice before the next render.
  const isRunningRef = useRef(false);

  /** Resolves to the failure, or to null on success. */
  async function runRequest(request: () => Promise<void>) {
    if (isRunningRef.current) {
      return null;
    }
    isRunningRef.current = true;
    setFailure(null);
    setProgress("pending");
    const slowTimer = setTimeout(() => setProgress("slow"), SLOW_REQUEST_MS);
    const outcome = await request().then(
      () => null,
      (error) => classifySignInError(error, adapters.clock.getWallTimeMs()),
    );
    clearTimeout(slowTimer);
    isRunningRef.current = false;
    setProgress("idle");
    setFailure(outcome);
    return outcome;
  }

  return {
    failure,
    isPending: progress !== "idle",
    isSlow: progress === "slow",
    runRequest,
    setFailure,
  };
}
