import { screen } from "@testing-library/react-native";

import type { ApiErrorBody } from "../../../src/models/protocol";
import { advanceTime, renderApp } from "../../support/renderApp";

export const REQUEST_CODE_ROUTE = "POST /auth/code";
export const VERIFY_CODE_ROUTE = "POST /auth/verify";

export function createRefusal(error: Omit<ApiErrorBody, "message">) {
  return () => ({ error: { ...error, message: error.code } });
}

export async function openEmailStep() {
  const app = await renderApp({ session: "signedOut" });

  async function pressButton(name: string) {
    await app.user.press(screen.getByRole("button", { name }));
    await advanceTime();
  }

  async function submitEmail(text: string) {
    await app.user.paste(screen.getByLabelText("E-mail address"), text);
    await pressButton("Send code");
  }

  await pressButton("Sign in");
  return { ...app, pressButton, submitEmail };
}
