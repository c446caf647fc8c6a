import type { SetCommand } from "../../src/models/protocol";
import type { TestDevice } from "./createTestDevice";
import { advanceTime, createTestShow, sendSetCommand } from "./createTestShow";

export const LINK_SETUP_MS = 3000;
export const DELIVERY_MS = 20;

export type LinkedShow = Awaited<ReturnType<typeof createLinkedShow>>;

/** A test show with one operator and one monitor, both online and on the local link. */
export async function createLinkedShow() {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const show = createTestShow();
  const monitor = await show.openScreen();
  const operator = await show.openOperator();
  await advanceTime(LINK_SETUP_MS);
  return { show, operator, monitor };
}

export function cutUplinks(...devices: TestDevice[]): void {
  devices.forEach(({ uplink }) => uplink.cut());
}

/** Sends a set command, and waits until the local link has delivered it. */
export async function deliverSetCommand(
  device: TestDevice,
  command: SetCommand["command"],
  setIndex = 0,
): Promise<void> {
  await sendSetCommand(device, command, {}, setIndex);
  await advanceTime(DELIVERY_MS);
}
