import { screen } from "@testing-library/react-native";

import { MEMBER } from "../../support/builders";
import { advanceTime } from "../../support/renderApp";
import {
  createRefusal,
  openEmailStep,
  REQUEST_CODE_ROUTE,
} from "./signInSteps";

const getEmailField = () => screen.getByLabelText("E-mail address");

async function reachRateLimit(retryAfterSeconds = 90) {
  const step = await openEmailStep();
  step.server.routes[REQUEST_CODE_ROUTE] = createRefusal({
    code: "rate_limited",
    retryAfterSeconds,
  });
  await step.submitEmail(MEMBER.email);
  return step;
}

test("an invited address, trimmed, leads to the code step", async () => {
  const { submitEmail } = await openEmailStep();

  await submitEmail(`  ${MEMBER.email} `);

  expect(screen.getByText("Check your e-mail")).toBeOnTheScreen();
  expect(screen.getByText(MEMBER.email)).toBeOnTheScreen();
});

test("an address with no invitation keeps the form and says so", async () => {
  const { submitEmail } = await openEmailStep();

  await submitEmail("sam@elsewhere.example");

  expect(
    screen.getByText(
      "This account is invite-only; ask your organization admin.",
    ),
  ).toBeOnTheScreen();
  expect(getEmailField()).toHaveDisplayValue("sam@elsewhere.example");
});

test.each(["", "ana", "ana@", "ana ruiz@northlight.example"])(
  "the incomplete address %p is refused without a request",
  async (text) => {
    const { server, submitEmail } = await openEmailStep();

    await submitEmail(text);

    expect(screen.getByRole("alert")).toHaveTextContent(/full e-mail address/);
    expect(server.requestLog).toEqual([]);
  },
);

test("editing the address removes its error", async () => {
  const { submitEmail, user } = await openEmailStep();
  await submitEmail("sam@elsewhere.example");

  await user.type(getEmailField(), "s");

  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});

test("a failed mail never claims that a code was sent", async () => {
  const { server, submitEmail } = await openEmailStep();
  server.routes[REQUEST_CODE_ROUTE] = createRefusal({ code: "mail_failed" });

  await submitEmail(MEMBER.email);

  expect(screen.getByRole("alert")).toHaveTextContent(/no code is on its way/);
  expect(screen.queryByText("Check your e-mail")).not.toBeOnTheScreen();
});

test("an unreachable server offers a retry", async () => {
  const { pressButton, submitEmail, uplink } = await openEmailStep();
  uplink.cut();
  await submitEmail(MEMBER.email);

  uplink.restore();
  await pressButton("Try again");

  expect(screen.getByText("Check your e-mail")).toBeOnTheScreen();
});

test("a request that takes 5 seconds says that it is slow", async () => {
  const { server, submitEmail } = await openEmailStep();
  server.routes[REQUEST_CODE_ROUTE] = () => new Promise(() => {});
  await submitEmail(MEMBER.email);

  await advanceTime(5000);

  expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();
});

test("the keyboard's send key sends no second request while one is pending", async () => {
  const { server, submitEmail, user } = await openEmailStep();
  server.routes[REQUEST_CODE_ROUTE] = () => new Promise(() => {});
  await submitEmail(MEMBER.email);

  await user.type(getEmailField(), "", { submitEditing: true });
  await advanceTime();

  expect(server.requestLog).toEqual([REQUEST_CODE_ROUTE]);
});

test("a rate limit counts its wait down on the disabled button", async () => {
  await reachRateLimit();

  await advanceTime(10_000);

  expect(
    screen.getByRole("button", { name: "Try again in 1:20" }),
  ).toBeDisabled();
  expect(screen.getByRole("alert")).toHaveTextContent(/in 2 minutes/);
});

test("a daily rate limit gives its wait in hours", async () => {
  await reachRateLimit(82_000);

  expect(screen.getByRole("alert")).toHaveTextContent(/in 23 hours/);
});

test("the end of a rate limit enables the button and removes the error", async () => {
  await reachRateLimit();

  await advanceTime(90_000);

  expect(screen.getByRole("button", { name: "Try again" })).toBeEnabled();
  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});

test("a rate-limited member can still enter an earlier code", async () => {
  const { pressButton, user } = await reachRateLimit();
  await pressButton("I already have a code");

  await user.paste(screen.getByLabelText("Sign-in code"), "407219");
  await advanceTime();

  expect(screen.getByRole("tab", { name: "Shows" })).toBeOnTheScreen();
});
