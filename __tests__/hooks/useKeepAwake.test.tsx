import { screen } from "@testing-library/react-native";

import { useKeepAwake } from "../../src/hooks/useKeepAwake";
import { renderWithProviders } from "../support/renderApp";

function Callers({ count }: { count: number }) {
  useKeepAwake(count >= 1);
  useKeepAwake(count >= 2);
  return null;
}

test("the display stays lit until the last caller releases it", async () => {
  const { adapters } = await renderWithProviders(<Callers count={2} />);

  await screen.rerender(<Callers count={1} />);
  expect(adapters.keepAwake.isEnabled).toBe(true);
  await screen.rerender(<Callers count={0} />);
  expect(adapters.keepAwake.isEnabled).toBe(false);
});
