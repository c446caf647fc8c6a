import { screen } from "@testing-library/react-native";

import { MEMBER } from "../../support/builders";
import { advanceTime } from "../../support/renderApp";
import {
  createRefusal,
  openEmailStep,
  REQUEST_CODE_ROUTE,
  VERIFY_CODE_ROUTE,
} from "./signInSteps";

const getCodeField = () => screen.getByLabelText("Sign-in code");

async function openCodeStep() {
  const step = await openEmailStep();
  await step.submitEmail(MEMBER.email);

  async function enterCode(text: string) {
    await step.user.paste(getCodeField(), text);
    await advanceTime();
  }

  return { ...step, enterCode };
}

test("the sixth digit signs in with no further tap", async () => {
  const { user } = await openCodeStep();

  await user.type(getCodeField(), "407219", { skipBlur: true });
  await advanceTime();

  expect(screen.getByRole("tab", { name: "Shows" })).toBeOnTheScreen();
});

test("a code pasted with spaces is sent as its six digits", async () => {
  const { enterCode, server } = await openCodeStep();
  const verifyCode = jest.fn(server.routes[VERIFY_CODE_ROUTE]);
  server.routes[VERIFY_CODE_ROUTE] = verifyCode;

  await enterCode(" 407 219\n");

  expect(verifyCode.mock.calls.map(([request]) => request.body)).toEqual([
    { email: MEMBER.email, code: "407219" },
  ]);
});

test("the expiry and resend times count down", async () => {
  await openCodeStep();

  await advanceTime(19_000);

  expect(screen.getByText("Expires in 9:41")).toBeOnTheScreen();
  expect(screen.getByText("Resend in 0:11")).toBeOnTheScreen();
});

test.each([
  [{ code: "code_invalid", attemptsLeft: 3 }, /3 attempts left/],
  [{ code: "code_invalid", attemptsLeft: 1 }, /1 attempt left/],
  [{ code: "code_expired" }, /has expired/],
  [{ code: "too_many_attempts" }, /Too many wrong attempts/],
  [{ code: "not_invited" }, /invite-only/],
] as const)(
  "the refusal %j is explained and empties the boxes",
  async (error, expectedMessage) => {
    const { enterCode, server } = await openCodeStep();
    server.routes[VERIFY_CODE_ROUTE] = createRefusal(error);

    await enterCode("407219");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(getCodeField()).toHaveDisplayValue("");
  },
);

test("an unreachable server keeps the code for a retry", async () => {
  const { enterCode, pressButton, uplink } = await openCodeStep();
  uplink.cut();
  await enterCode("407219");

  uplink.restore();
  await pressButton("Try again");

  expect(screen.getByRole("tab", { name: "Shows" })).toBeOnTheScreen();
});

test("a rate-limited verification shows the wait", async () => {
  const { enterCode, server } = await openCodeStep();
  server.routes[VERIFY_CODE_ROUTE] = createRefusal({
    code: "rate_limited",
    retryAfterSeconds: 3700,
  });

  await enterCode("407219");

  expect(
    screen.getByRole("button", { name: "Try again in 1:01:40" }),
  ).toBeDisabled();
});

test("after 10 minutes the code reads as expired", async () => {
  await openCodeStep();

  await advanceTime(600_000);

  expect(screen.getByRole("alert")).toHaveTextContent(/has expired/);
});

test("a new code restarts the expiry and removes the error", async () => {
  const { pressButton } = await openCodeStep();
  await advanceTime(600_000);

  await pressButton("Send a new code");

  expect(screen.getByText("Expires in 10:00")).toBeOnTheScreen();
  expect(screen.queryByText(/has expired/)).not.toBeOnTheScreen();
});

test("a failed resend leaves the first code's expiry running", async () => {
  const { pressButton, server } = await openCodeStep();
  server.routes[REQUEST_CODE_ROUTE] = createRefusal({ code: "mail_failed" });
  await advanceTime(30_000);

  await pressButton("Send a new code");

  expect(screen.getByRole("alert")).toHaveTextContent(/no code is on its way/);
  expect(screen.getByText("Expires in 9:30")).toBeOnTheScreen();
});

test("a rate-limited resend shows the server's wait", async () => {
  const { pressButton, server } = await openCodeStep();
  server.routes[REQUEST_CODE_ROUTE] = createRefusal({
    code: "rate_limited",
    retryAfterSeconds: 300,
  });
  await advanceTime(30_000);

  await pressButton("Send a new code");

  expect(screen.getByText("Resend in 5:00")).toBeOnTheScreen();
});

test("Use a different address returns to the address as it was typed", async () => {
  const { pressButton } = await openCodeStep();

  await pressButton("Use a different address");

  expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue(
    MEMBER.email,
  );
});

test("expiry replaces the message about a wrong code", async () => {
  const { enterCode, server } = await openCodeStep();
  server.routes[VERIFY_CODE_ROUTE] = createRefusal({
    code: "code_invalid",
    attemptsLeft: 4,
  });
  await enterCode("407219");

  await advanceTime(600_000);

  expect(screen.getByRole("alert")).toHaveTextContent(/has expired/);
});

test("typing does not remove the message that the code has ended", async () => {
  const { enterCode, server } = await openCodeStep();
  server.routes[VERIFY_CODE_ROUTE] = createRefusal({
    code: "too_many_attempts",
  });
  await enterCode("407219");

  await enterCode("4");

  expect(screen.getByRole("alert")).toHaveTextContent(/Too many wrong/);
});

test("a new code removes the message that the old one has ended", async () => {
  const { enterCode, pressButton, server } = await openCodeStep();
  server.routes[VERIFY_CODE_ROUTE] = createRefusal({
    code: "too_many_attempts",
  });
  await enterCode("407219");
  await advanceTime(30_000);

  await pressButton("Send a new code");

  expect(screen.queryByText(/Too many wrong/)).not.toBeOnTheScreen();
});
