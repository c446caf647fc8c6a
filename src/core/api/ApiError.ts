import type { ApiErrorBody, ErrorCode } from "../../models/protocol";

export class ApiError extends Error {
  /** `unreachable` when no Setcall server answered in time. */
  readonly code: ErrorCode | "unreachable";

  constructor(readonly body: ApiErrorBody | null) {
    super(body?.message ?? "the server is unreachable");
    this.code = body?.code ?? "unreachable";
  }
}

/** Returns `value` if it is the server's error object. A proxy or a captive portal sends other bodies. */
export function parseErrorBody(value: unknown): ApiErrorBody | null {
  return typeof value === "object" && value !== null && "code" in value
    ? (value as ApiErrorBody)
    : null;
}
