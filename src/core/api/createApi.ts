import {
  type AxiosInstance,
  type AxiosRequestConfig,
  isAxiosError,
} from "axios";

import type { operations } from "../../models/api.generated";
import type { ApiErrorBody } from "../../models/protocol";
import { ApiError, parseErrorBody } from "./ApiError";

type RequestBody<Id extends keyof operations> = operations[Id] extends {
  requestBody: { content: { "application/json": infer Body } };
}
  ? Body
  : never;

type ResponseBody<Id extends keyof operations> =
  operations[Id]["responses"] extends
    { 200: { content: infer Content } } | { 201: { content: infer Content } }
    ? Content[keyof Content]
    : void;

interface Credentials {
  getToken(): string | null;
  onUnauthorized(token: string, body: ApiErrorBody): void;
}

const UPLOAD_TIMEOUT_MS = 120_000;

export type Api = ReturnType<typeof createApi>;

/** One function per operation in the server's OpenAPI file. Each rejects with an `ApiError`. */
export function createApi(http: AxiosInstance, credentials: Credentials) {
  async function request<Id extends keyof operations>(
    method: "get" | "post" | "put" | "delete",
    url: string,
    config: AxiosRequestConfig = {},
  ): Promise<ResponseBody<Id>> {
    const token = credentials.getToken();
    const headers = {
      ...config.headers,
      ...(token && { Authorization: `Bearer ${token}` }),
    };
    try {
      return (
        await http.request<ResponseBody<Id>>({
          ...config,
          method,
          url,
          headers,
        })
      ).data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const body = parseErrorBody(error.response?.data);
      if (token && body?.code === "unauthorized")
        credentials.onUnauthorized(token, body);
      throw new ApiError(body);
    }
  }

  return {
    requestSignInCode: (data: RequestBody<"requestSignInCode">) =>
      request<"requestSignInCode">("post", "/auth/code", { data }),
    verifySignInCode: (data: RequestBody<"verifySignInCode">) =>
      request<"verifySignInCode">("post", "/auth/verify", { data }),
    signOut: () => request<"signOut">("post", "/auth/sign-out"),
    signOutOtherSessions: () =>
      request<"signOutOtherSessions">("post", "/auth/sign-out-others"),

    listShows: () => request<"listShows">("get", "/shows"),
    createShow: (data: RequestBody<"createShow">) =>
      request<"createShow">("post", "/shows", { data }),
    updateShow: (showId: string, data: RequestBody<"updateShow">) =>
      request<"updateShow">("put", `/shows/${showId}`, { data }),
    deleteShow: (showId: string) =>
      request<"deleteShow">("delete", `/shows/${showId}`),
    duplicateShow: (showId: string, data: RequestBody<"duplicateShow">) =>
      request<"duplicateShow">("post", `/shows/${showId}/duplicates`, { data }),
    getSnapshot: (showId: string) =>
      request<"getSnapshot">("get", `/shows/${showId}/snapshot`),

    listCues: (stageId: string, cursor?: string) =>
      request<"listCues">("get", `/stages/${stageId}/cues`, {
        params: { cursor },
      }),
    listEmergencies: (showId: string, cursor?: string) =>
      request<"listEmergencies">("get", `/shows/${showId}/emergencies`, {
        params: { cursor },
      }),
    listActivity: (showId: string, cursor?: string) =>
      request<"listActivity">("get", `/shows/${showId}/activity`, {
        params: { cursor },
      }),
    getReport: (showId: string) =>
      request<"getReport">("get", `/shows/${showId}/report`),
    exportReport: (showId: string) =>
      request<"exportReport">("get", `/shows/${showId}/report.csv`),
    exportOrder: (showId: string) =>
      request<"exportOrder">("get", `/shows/${showId}/order.csv`),

    createImport: (showId: string, data: FormData) =>
      request<"createImport">("post", `/shows/${showId}/imports`, {
        data,
        headers: { "Content-Type": "multipart/form-data" },
        timeout: UPLOAD_TIMEOUT_MS,
      }),
    applyImport: (
      showId: string,
      importId: string,
      data: RequestBody<"applyImport">,
    ) =>
      request<"applyImport">(
        "post",
        `/shows/${showId}/imports/${importId}/apply`,
        { data },
      ),

    createPairCode: (data: RequestBody<"createPairCode">) =>
      request<"createPairCode">("post", "/screens/pair-codes", { data }),
    pairScreen: (data: RequestBody<"pairScreen">) =>
      request<"pairScreen">("post", "/screens/pair", { data }),
    unpairOwnScreen: () =>
      request<"unpairOwnScreen">("post", "/screens/unpair"),
    updateScreen: (screenId: string, data: RequestBody<"updateScreen">) =>
      request<"updateScreen">("put", `/screens/${screenId}`, { data }),
    deleteScreen: (screenId: string) =>
      request<"deleteScreen">("delete", `/screens/${screenId}`),
    resyncScreen: (screenId: string) =>
      request<"resyncScreen">("post", `/screens/${screenId}/resync`),
    moveScreens: (showId: string, data: RequestBody<"moveScreens">) =>
      request<"moveScreens">("post", `/shows/${showId}/screen-moves`, { data }),
  };
}
