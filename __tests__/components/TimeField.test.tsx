import { screen } from "@testing-library/react-native";
import { useState } from "react";

import { TimeField } from "../../src/components/TimeField";
import type { LocalTime } from "../../src/models/showTime";
import { getField, pressButton } from "../support/controlSteps";
import { renderWithProviders } from "../support/renderApp";
import { setWindow } from "../support/setWindow";

beforeEach(() => setWindow());

function TimeForm({ onChange }: { onChange(time: LocalTime | null): void }) {
  const [time, setTime] = useState<LocalTime | null>({ hours: 20, minutes: 0 });
  return (
    <TimeField
      label="Start"
      value={time}
      onChange={(nextTime) => {
        setTime(nextTime);
        onChange(nextTime);
      }}
    />
  );
}

async function renderTimeField(uses24HourClock: boolean) {
  const onChange = jest.fn();
  const { user } = await renderWithProviders(<TimeForm onChange={onChange} />, {
    arrange({ adapters }) {
      adapters.locale.uses24HourClock = () => uses24HourClock;
    },
  });
  return { onChange, user };
}

test.each([
  ["2120", true, { hours: 21, minutes: 20 }],
  ["930", true, { hours: 9, minutes: 30 }],
  ["7", true, { hours: 7, minutes: 0 }],
  ["2560", true, null],
  ["930", false, { hours: 21, minutes: 30 }],
  ["0930", false, { hours: 21, minutes: 30 }],
  ["1215", false, { hours: 12, minutes: 15 }],
  ["0045", false, { hours: 0, minutes: 45 }],
])(
  "typing %s over 20:00 (24-hour clock: %s) gives %j",
  async (text, uses24HourClock, expectedTime) => {
    const { onChange, user } = await renderTimeField(uses24HourClock);

    await user.clear(getField("Start"));
    await user.type(getField("Start"), text);

    expect(onChange).toHaveBeenLastCalledWith(expectedTime);
  },
);

test("the PM button switches to AM", async () => {
  const { onChange, user } = await renderTimeField(false);

  await pressButton(user, "PM, switch");

  expect(onChange).toHaveBeenLastCalledWith({ hours: 8, minutes: 0 });
});

test("the dial is not offered in a window that would clip it", async () => {
  setWindow({ width: 320 });

  await renderTimeField(true);

  expect(
    screen.queryByRole("button", { name: "Choose on a clock: Start" }),
  ).toBeNull();
});
