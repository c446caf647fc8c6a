import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { TwoTapButton } from "../../src/components/TwoTapButton";
import { getButton } from "../support/controlSteps";
import { advanceTime, renderWithProviders } from "../support/renderApp";

const ARMED_NAME = "Tap again: Start the set";

async function renderArmedButton() {
  const onConfirm = jest.fn();
  const createButtons = (targetKey: string) => (
    <>
      <TwoTapButton
        label="Start"
        effect="Start the set"
        targetKey={targetKey}
        onConfirm={onConfirm}
      />
      <TwoTapButton label="Skip" effect="Skip the set" onConfirm={onConfirm} />
    </>
  );
  const device = await renderWithProviders(createButtons("first"));
  await device.user.press(getButton("Start"));
  return {
    ...device,
    onConfirm,
    setTargetKey: (targetKey: string) =>
      screen.rerender(createButtons(targetKey)),
  };
}

function queryArmedButton() {
  return screen.queryByRole("button", { name: ARMED_NAME });
}

test("one tap arms the control and does not act", async () => {
  const { onConfirm } = await renderArmedButton();

  expect(queryArmedButton()).toBeOnTheScreen();
  expect(onConfirm).not.toHaveBeenCalled();
});

test("the second tap acts once and disarms", async () => {
  const { onConfirm, user } = await renderArmedButton();

  await user.press(getButton(ARMED_NAME));

  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(queryArmedButton()).toBeNull();
});

test("the control stays armed for three seconds", async () => {
  await renderArmedButton();

  await advanceTime(2800);
  expect(queryArmedButton()).toBeOnTheScreen();
  await advanceTime(200);
  expect(queryArmedButton()).toBeNull();
});

test("a late tap does not act even if the disarm timer has not fired", async () => {
  const { onConfirm, user } = await renderArmedButton();

  jest.setSystemTime(Date.now() + 3000);
  await user.press(getButton(ARMED_NAME));

  expect(onConfirm).not.toHaveBeenCalled();
});

test("arming another control disarms the first", async () => {
  const { onConfirm, user } = await renderArmedButton();

  await user.press(getButton("Skip"));

  expect(queryArmedButton()).toBeNull();
  expect(onConfirm).not.toHaveBeenCalled();
});

test("a changed target disarms the control", async () => {
  const { setTargetKey } = await renderArmedButton();

  await setTargetKey("second");

  expect(queryArmedButton()).toBeNull();
});

test("a render with the same target keeps the control armed", async () => {
  const { setTargetKey } = await renderArmedButton();

  await setTargetKey("first");

  expect(queryArmedButton()).toBeOnTheScreen();
});

test("leaving the foreground disarms the control", async () => {
  const { adapters } = await renderArmedButton();

  await act(() => adapters.appActivity.setForeground(false));

  expect(queryArmedButton()).toBeNull();
});

test("each tap gives its own haptic", async () => {
  const { adapters, user } = await renderArmedButton();

  await user.press(getButton(ARMED_NAME));

  expect(adapters.haptics.triggered).toEqual(["arm", "confirm"]);
});

test("a screen reader announces the armed state", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  announce.mockClear();

  await renderArmedButton();

  expect(announce.mock.calls).toEqual([[ARMED_NAME]]);
});
