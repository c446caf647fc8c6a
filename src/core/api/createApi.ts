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
  async function sendRequest<Id extends keyof operations>(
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
      sendRequest<"requestSignInCode">("post", "/auth/code", { data }),
    verifySignInCode: (data: RequestBody<"verifySignInCode">) =>
      sendRequest<"verifySignInCode">("post", "/auth/verify", { data }),
    signOut: () => sendRequest<"signOut">("post", "/auth/sign-out"),
    signOutOtherSessions: () =>
      sendRequest<"signOutOtherSessions">("post", "/auth/sign-out-others"),

    listShows: () => sendRequest<"listShows">("get", "/shows"),
    createShow: (data: RequestBody<"createShow">) =>
      sendRequest<"createShow">("post", "/shows", { data }),
    updateShow: (showId: string, data: RequestBody<"updateShow">) =>
      sendRequest<"updateShow">("put", `/shows/${showId}`, { data }),
    deleteShow: (showId: string) =>
      sendRequest<"deleteShow">("delete", `/shows/${showId}`),
    duplicateShow: (showId: string, data: RequestBody<"duplicateShow">) =>
      sendRequest<"duplicateShow">("post", `/shows/${showId}/duplicates`, {
        data,
      }),
    getSnapshot: (showId: string) =>
      sendRequest<"getSnapshot">("get", `/shows/${showId}/snapshot`),

    listCues: (stageId: string, cursor?: string) =>
      sendRequest<"listCues">("get", `/stages/${stageId}/cues`, {
        params: { cursor },
      }),
    listEmergencies: (showId: string, cursor?: string) =>
      sendRequest<"listEmergencies">("get", `/shows/${showId}/emergencies`, {
        params: { cursor },
      }),
    listActivity: (showId: string, cursor?: string) =>
      sendRequest<"listActivity">("get", `/shows/${showId}/activity`, {
        params: { cursor },
      }),
    getReport: (showId: string) =>
      sendRequest<"getReport">("get", `/shows/${showId}/report`),
    exportReport: (showId: string) =>
      sendRequest<"exportReport">("get", `/shows/${showId}/report.csv`),
    exportOrder: (showId: string) =>
      sendRequest<"exportOrder">("get", `/shows/${showId}/order.csv`),

    createImport: (showId: string, data: FormData) =>
      sendRequest<"createImport">("post", `/shows/${showId}/imports`, {
        data,
        headers: { "Content-Type": "multipart/form-data" },
        timeout: UPLOAD_TIMEOUT_MS,
      }),
    applyImport: (
      showId: string,
      importId: string,
      data: RequestBody<"applyImport">,
    ) =>
      sendRequest<"applyImport">(
        "post",
        `/shows/${showId}/imports/${importId}/apply`,
        { data },
      ),

    createPairCode: (data: RequestBody<"createPairCode">) =>
      sendRequest<"createPairCode">("post", "/screens/pair-codes", { data }),
    pairScreen: (data: RequestBody<"pairScreen">) =>
      sendRequest<"pairScreen">("post", "/screens/pair", { data }),
    unpairOwnScreen: () =>
      sendRequest<"unpairOwnScreen">("post", "/screens/unpair"),
    updateScreen: (screenId: string, data: RequestBody<"updateScreen">) =>
      sendRequest<"updateScreen">("put", `/screens/${screenId}`, { data }),
    deleteScreen: (screenId: string) =>
      sendRequest<"deleteScreen">("delete", `/screens/${screenId}`),
    resyncScreen: (screenId: string) =>
      sendRequest<"resyncScreen">("post", `/screens/${screenId}/resync`),
    moveScreens: (showId: string, data: RequestBody<"moveScreens">) =>
      sendRequest<"moveScreens">("post", `/shows/${showId}/screen-moves`, {
        data,
      }),
  };
}
