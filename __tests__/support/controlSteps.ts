import { screen, type UserEventInstance } from "@testing-library/react-native";

import { advanceTime } from "./renderApp";

export function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

export async function pressControl(
  user: UserEventInstance,
  role: string,
  name: string | RegExp,
) {
  await user.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(user: UserEventInstance, name: string | RegExp) {
  return pressControl(user, "button", name);
}

/** Arms the two-tap control named `name`, then confirms it. */
export async function pressTwice(
  user: UserEventInstance,
  name: string | RegExp,
) {
  await user.press(getButton(name));
  await pressButton(user, /^Tap again/);
}

export function getField(label: string) {
  return screen.getByLabelText(label);
}

export function fillField(
  user: UserEventInstance,
  label: string,
  text: string,
) {
  return user.paste(getField(label), text);
}

export function openTab(user: UserEventInstance, name: string) {
  return pressControl(user, "tab", name);
}

export async function openOrderMenuItem(user: UserEventInstance, name: string) {
  await openTab(user, "Order");
  await pressButton(user, "Running order options");
  await pressButton(user, name);
}
