export const SERVICE_UUID = "5e7ca110-6b1d-4c53-9a3e-2f0d8c41b7a0";
/** The operator's central writes to it. */
export const WRITE_UUID = "5e7ca111-6b1d-4c53-9a3e-2f0d8c41b7a0";
/** The screen's peripheral notifies on it. */
export const NOTIFY_UUID = "5e7ca112-6b1d-4c53-9a3e-2f0d8c41b7a0";

const ATT_HEADER_SIZE = 3;
const MAX_ATTRIBUTE_SIZE = 512;

export const MAX_MTU = 517;

export function getMaxPacketSize(mtu: number): number {
  return Math.min(mtu - ATT_HEADER_SIZE, MAX_ATTRIBUTE_SIZE);
}
