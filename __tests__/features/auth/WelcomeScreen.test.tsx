import { screen } from "@testing-library/react-native";

import { MEMBER } from "../../support/builders";
import { advanceTime, renderApp } from "../../support/renderApp";

test("a signed-out device offers sign-in, the free timer and pairing", async () => {
  await renderApp({ session: "signedOut" });

  for (const name of ["Sign in", "Free timer", "Use this device as a screen"]) {
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  }
});

test.each([
  ["revoked", /ended from another device/],
  ["deactivated", /account was deactivated/],
  ["expired", /for 30 days/],
  ["invalid", /no longer valid/],
] as const)(
  "a session that is %s returns to Welcome with the reason",
  async (reason, expectedMessage) => {
    await renderApp({
      arrange: ({ server }) => server.revoke(MEMBER.id, reason),
    });
    await advanceTime(1000);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  },
);

test("an unreachable server leaves the member signed in", async () => {
  await renderApp({ arrange: ({ uplink }) => uplink.cut() });

  await advanceTime(60_000);

  expect(screen.getByRole("tab", { name: "Shows" })).toBeOnTheScreen();
});
