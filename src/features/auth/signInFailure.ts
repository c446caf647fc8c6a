import { ApiError } from "../../core/api/ApiError";
import { SECOND_MS } from "../../models/instant";

const FAILURE_KINDS: Partial<Record<ApiError["code"], SignInFailure["kind"]>> =
  {
    code_expired: "expired",
    code_invalid: "wrongCode",
    invalid_input: "invalidEmail",
    mail_failed: "mailFailed",
    not_invited: "notInvited",
    rate_limited: "rateLimited",
    too_many_attempts: "tooManyAttempts",
    unreachable: "unreachable",
  };

export interface SignInFailure {
  kind:
    | "expired"
    | "invalidEmail"
    | "mailFailed"
    | "notInvited"
    | "rateLimited"
    | "tooManyAttempts"
    | "unexpected"
    | "unreachable"
    | "wrongCode";
  attemptsLeft?: number;
  /** The end of a rate limit, on the device's clock. */
  retryAtMs?: number;
}

export function classifySignInError(
  error: unknown,
  nowMs: number,
): SignInFailure {
  if (!(error instanceof ApiError)) {
    console.warn("Sign-in failed outside the API client:", error);
    return { kind: "unexpected" };
  }
  const retryAfterSeconds = error.body?.retryAfterSeconds;
  return {
    kind: FAILURE_KINDS[error.code] ?? "unexpected",
    attemptsLeft: error.body?.attemptsLeft,
    retryAtMs: retryAfterSeconds && nowMs + retryAfterSeconds * SECOND_MS,
  };
}

/** Whether the same request may succeed when it is sent again. */
export function isRetryable(failure: SignInFailure | null): boolean {
  return ["mailFailed", "rateLimited", "unexpected", "unreachable"].some(
    (kind) => kind === failure?.kind,
  );
}
