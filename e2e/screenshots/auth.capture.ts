import { capture } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { createServerClient } from "../support/serverClient";
import {
  createWrongCode,
  getCodeField,
  openCodeStep,
} from "../support/signInSteps";

const MAX_ATTEMPT_COUNT = 5;
const MAX_HOURLY_CODE_COUNT = 10;

test("Welcome and the e-mail step", async ({ openGuest }) => {
  const { page, uplink } = await openGuest();
  const sendButton = page.getByRole("button", { name: "Send code" });
  const emailField = page.getByRole("textbox", { name: "E-mail address" });
  await expect(page.getByRole("heading", { name: "Setcall" })).toBeVisible();
  await capture(page, "welcome");

  await page.getByRole("button", { name: "Sign in" }).click();
  await capture(page, "sign-in-email");

  await emailField.fill("sam@elsewhere.example");
  await sendButton.click();
  await expect(page.getByRole("alert")).toContainText("invite-only");
  await capture(page, "sign-in-not-invited");

  uplink.dropPackets();
  await sendButton.click();
  await expect(page.getByText("taking longer than usual")).toBeVisible();
  await capture(page, "sign-in-slow");

  uplink.cut();
  await expect(page.getByRole("alert")).toContainText("Can’t reach");
  await capture(page, "sign-in-unreachable");
});

test("the code step", async ({ openGuest, organization, server }) => {
  const email = await organization.invite();
  const { page } = await openGuest({ hasFakeClock: true });
  await openCodeStep(page, email);
  await getCodeField(page).fill("407");
  await capture(page, "sign-in-code");

  await getCodeField(page).fill(createWrongCode(server.getSignInCode(email)));
  await expect(page.getByRole("alert")).toContainText("attempts left");
  await capture(page, "sign-in-code-wrong");

  await getCodeField(page).fill("4");
  await page.clock.fastForward("11:00");
  await expect(page.getByRole("alert")).toContainText("expired");
  await capture(page, "sign-in-code-expired");
});

test("the limits", async ({ openGuest, organization, server }) => {
  const email = await organization.invite();
  const { page } = await openGuest();
  await openCodeStep(page, email);
  for (let count = 0; count < MAX_ATTEMPT_COUNT; count += 1) {
    await getCodeField(page).fill(createWrongCode(server.getSignInCode(email)));
    await expect(getCodeField(page)).toHaveValue("");
  }
  await capture(page, "sign-in-code-too-many-attempts");

  const client = createServerClient(server);
  for (let count = 1; count < MAX_HOURLY_CODE_COUNT; count += 1) {
    await client.request("POST", "/auth/code", { email });
  }
  await page.getByRole("button", { name: "Use a different address" }).click();
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(
    page.getByRole("button", { name: "Try again in" }),
  ).toBeVisible();
  await capture(page, "sign-in-rate-limited");
});

test("a revoked session", async ({ openOperator, server }) => {
  const { page, member } = await openOperator();
  await server.runCommand("member", "revoke-sessions", "--email", member.email);
  await expect(page.getByText("You were signed out")).toBeVisible();
  await capture(page, "welcome-revoked");
});
