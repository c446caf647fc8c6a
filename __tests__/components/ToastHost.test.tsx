import { act, screen } from "@testing-library/react-native";

import { type Toast, toastAtom } from "../../src/atoms/toastAtom";
import { AppText } from "../../src/components/AppText";
import { pressButton } from "../support/controlSteps";
import { advanceTime, renderWithProviders } from "../support/renderApp";

const MESSAGE = "Dune Radio moved to Forest Tent.";

async function renderToast(action?: Toast["action"]) {
  const device = await renderWithProviders(<AppText>Run</AppText>);
  await act(() =>
    device.services.store.set(toastAtom, { message: MESSAGE, action }),
  );
  return device;
}

test("a toast can be dismissed", async () => {
  const { user } = await renderToast();

  await pressButton(user, "Dismiss message");

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test("a toast closes by itself after 4 seconds", async () => {
  await renderToast();

  await advanceTime(3999);
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test("a toast's action runs and closes it", async () => {
  const onPress = jest.fn();
  const { user } = await renderToast({ label: "Review", onPress });

  await pressButton(user, "Review");

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(MESSAGE)).toBeNull();
});
