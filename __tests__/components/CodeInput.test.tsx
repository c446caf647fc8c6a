import { useState } from "react";

import { CodeInput } from "../../src/components/CodeInput";
import { fillField, getField } from "../support/controlSteps";
import { renderWithProviders } from "../support/renderApp";

function CodeForm({ onComplete }: { onComplete(code: string): void }) {
  const [code, setCode] = useState("");
  return (
    <CodeInput
      label="Code"
      value={code}
      onChange={setCode}
      onComplete={onComplete}
    />
  );
}

async function renderCodeInput() {
  const onComplete = jest.fn();
  const { user } = await renderWithProviders(
    <CodeForm onComplete={onComplete} />,
  );
  return { onComplete, user };
}

test("the sixth digit submits the code once", async () => {
  const { onComplete, user } = await renderCodeInput();

  await user.type(getField("Code"), "4071239");

  expect(onComplete.mock.calls).toEqual([["407123"]]);
});

test("a code pasted with spaces is accepted", async () => {
  const { onComplete, user } = await renderCodeInput();

  await fillField(user, "Code", " 407 123 ");

  expect(onComplete).toHaveBeenCalledWith("407123");
});

test("a code pasted after typed digits replaces them", async () => {
  const { onComplete, user } = await renderCodeInput();
  await user.type(getField("Code"), "99");

  await fillField(user, "Code", "99407123");

  expect(onComplete).toHaveBeenCalledWith("407123");
});
