import { expect, test } from "./support/fixtures";
import {
  createWrongCode,
  getCodeField,
  openCodeStep,
  requestSignInCode,
} from "./support/signInSteps";

test("acceptance 11: an address with no invitation gets the invite-only message", async ({
  openGuest,
}) => {
  const { page } = await openGuest();

  await requestSignInCode(page, "stranger@elsewhere.example");

  await expect(page.getByRole("alert")).toContainText(
    "This account is invite-only; ask your organization admin.",
  );
  await expect(
    page.getByRole("textbox", { name: "E-mail address" }),
  ).toHaveValue("stranger@elsewhere.example");
});

test("an invited member signs in with the code from a real SMTP delivery", async ({
  openGuest,
  organization,
  server,
}) => {
  const email = await organization.invite();
  const { page } = await openGuest();
  await openCodeStep(page, email.toUpperCase());

  await getCodeField(page).pressSequentially(server.getSignInCode(email));

  await expect(page.getByText("No shows yet")).toBeVisible();
});

test("five wrong attempts end a code", async ({
  openGuest,
  organization,
  server,
}) => {
  const email = await organization.invite();
  const { page } = await openGuest();
  await openCodeStep(page, email);
  const wrongCode = createWrongCode(server.getSignInCode(email));

  for (const attemptsLeft of [4, 3, 2, 1]) {
    await getCodeField(page).fill(wrongCode);
    await expect(page.getByRole("alert")).toContainText(
      `${attemptsLeft} attempt`,
    );
  }
  await getCodeField(page).fill(wrongCode);

  await expect(page.getByRole("alert")).toContainText(
    "Too many wrong attempts",
  );
});

test("a refused SMTP delivery offers a retry that sends the code", async ({
  openGuest,
  organization,
  server,
}) => {
  const email = await organization.invite();
  const { page } = await openGuest();
  server.refusedRecipients.add(email);
  await requestSignInCode(page, email);
  await expect(page.getByRole("alert")).toContainText("no code is on its way");

  server.refusedRecipients.delete(email);
  await page.getByRole("button", { name: "Try again" }).click();

  await expect(page.getByText("Check your e-mail")).toBeVisible();
});

test("a code typed with no network is verified on retry", async ({
  openGuest,
  organization,
  server,
}) => {
  const email = await organization.invite();
  const { page, uplink } = await openGuest();
  await openCodeStep(page, email);
  uplink.cut();
  await getCodeField(page).fill(server.getSignInCode(email));
  await expect(page.getByRole("alert")).toContainText("Can’t reach Setcall");

  uplink.restore();
  await page.getByRole("button", { name: "Try again" }).click();

  await expect(page.getByText("No shows yet")).toBeVisible();
});

test("a relaunch with no network keeps the session and never draws Welcome", async ({
  openGuest,
  organization,
  server,
}) => {
  const email = await organization.invite();
  const { page, uplink, relaunch } = await openGuest();
  await openCodeStep(page, email);
  await getCodeField(page).fill(server.getSignInCode(email));
  await expect(page.getByText("No shows yet")).toBeVisible();
  await page.addInitScript(() =>
    new MutationObserver(() => {
      if (document.body?.textContent.includes("Keep every stage on time")) {
        throw new Error("Welcome was drawn");
      }
    }).observe(document, { childList: true, subtree: true }),
  );

  uplink.cut();
  await relaunch();

  await expect(page.getByText("No internet.").first()).toBeVisible();
  await expect(page.getByRole("tab", { name: "Shows" })).toBeVisible();
});

for (const { command, expectedReason } of [
  { command: "revoke-sessions", expectedReason: "This session was ended" },
  { command: "deactivate", expectedReason: "Your account was deactivated" },
]) {
  test(`member ${command} returns the app to Welcome with the reason`, async ({
    openOperator,
    server,
  }) => {
    const { page, member } = await openOperator();
    await expect(page.getByText("No shows yet")).toBeVisible();

    await server.runCommand("member", command, "--email", member.email);

    await expect(page.getByRole("alert")).toContainText(expectedReason);
    await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  });
}

test("a revoked session clears the organization's data from the device", async ({
  api,
  openOperator,
  server,
}) => {
  const { showId } = await api.createShow({ name: "Secret Gig" });
  const { page, member, token } = await openOperator({ showId });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain("Secret Gig");

  await server.runCommand("member", "revoke-sessions", "--email", member.email);

  for (const storedText of ["Secret Gig", showId, member.email, token]) {
    await expect.poll(readStorage).not.toContain(storedText);
  }
});

test("a session outlives kill -9 of the server", async ({
  api,
  openOperator,
  server,
}) => {
  const { page } = await openOperator();
  await expect(page.getByText("No shows yet")).toBeVisible();

  await server.kill();
  await server.start();
  await api.createShow({ name: "Harbour Lights" });

  await expect(page.getByText("Harbour Lights")).toBeVisible();
});
