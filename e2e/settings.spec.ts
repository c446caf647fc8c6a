import { expect, test } from "./support/fixtures";
import { createServerClient } from "./support/serverClient";
import { openSettings } from "./support/signInSteps";

test("Sign out ends the session on the server", async ({
  openOperator,
  server,
}) => {
  const { page, token } = await openOperator();
  await openSettings(page);

  await page.getByRole("button", { name: "Sign out", exact: true }).click();

  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await expect(() =>
    expect(
      createServerClient(server, token).request("GET", "/shows"),
    ).rejects.toThrow("401"),
  ).toPass();
});

test("Sign out other devices ends every session but this one", async ({
  openOperator,
  organization,
  server,
}) => {
  const { page, member, token } = await openOperator();
  const lostPhone = await organization.signIn(member.email);
  const listShows = (sessionToken: string) =>
    createServerClient(server, sessionToken).request("GET", "/shows");
  await openSettings(page);

  await page.getByRole("button", { name: "Sign out other devices" }).click();
  await page.getByRole("button", { name: "Sign them out" }).click();

  await expect(page.getByText("other devices are signed out")).toBeVisible();
  await expect(listShows(lostPhone.token)).rejects.toThrow("401");
  await expect(listShows(token)).resolves.toEqual({ shows: [] });
});

test("the theme choice survives a relaunch", async ({ openOperator }) => {
  const { page, relaunch } = await openOperator();
  await openSettings(page);
  await page.getByRole("radio", { name: "Light" }).click();

  await relaunch();
  await openSettings(page);

  await expect(page.getByRole("radio", { name: "Light" })).toBeChecked();
});
