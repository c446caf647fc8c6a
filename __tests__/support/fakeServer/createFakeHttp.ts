import axios, { AxiosError, type AxiosInstance } from "axios";

import type { ApiErrorBody } from "../../../src/models/protocol";

/** Returns the response body, or `{ error }` to refuse the request. It may be asynchronous. */
export type RouteHandler = (request: {
  body: never;
  params: Record<string, string | undefined>;
}) => unknown;

/** Keyed by method and path, such as "GET /shows". A request with no route fails like a lost connection. */
export type Routes = Record<string, RouteHandler>;

export function createFakeHttp(
  routes: Routes,
  isUp: () => boolean,
  requestLog: string[],
): AxiosInstance {
  return axios.create({
    async adapter(config) {
      const routeName = `${config.method?.toUpperCase()} ${config.url}`;
      requestLog.push(routeName);
      const handler = routes[routeName];
      if (!handler || !isUp())
        throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

      const body =
        typeof config.data === "string" ? JSON.parse(config.data) : config.data;
      const data = await handler({
        body: body as never,
        params: config.params ?? {},
      });
      const response = {
        data,
        status: 200,
        statusText: "",
        headers: {},
        config,
      };
      const error = (data as { error?: ApiErrorBody } | undefined)?.error;
      if (error)
        throw new AxiosError(
          error.message,
          AxiosError.ERR_BAD_REQUEST,
          config,
          null,
          { ...response, data: error, status: 400 },
        );
      return response;
    },
  });
}
