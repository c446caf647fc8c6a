import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { FieldError } from "../../src/components/FieldError";

test("an error is announced once, although its countdown changes", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  const { rerender } = await render(<FieldError message={null} />);
  await rerender(<FieldError message="Try again in 0:30." />);
  await rerender(<FieldError message="Try again in 0:29." />);
  expect(announce.mock.calls).toEqual([["Try again in 0:30."]]);
});
