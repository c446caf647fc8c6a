import { BleManager, type Device, State } from "react-native-ble-plx";

import { logError } from "../../../logError";
import { deviceClock } from "../deviceClock";
import type { BluetoothCentral, CentralLink } from "./createBluetoothTransport";
import {
  getMaxPacketSize,
  MAX_MTU,
  NOTIFY_UUID,
  SERVICE_UUID,
  WRITE_UUID,
} from "./gatt";

const CONNECT_TIMEOUT_MS = 10_000;

/** Screens advertise several times a second. */
const REPORT_INTERVAL_MS = 5000;

/** A singleton. Constructing it shows the iOS prompt, so it waits for first use. */
const getManager = () => new BleManager();

async function disconnectDevice(device: Device) {
  try {
    if (await device.isConnected()) {
      await device.cancelConnection();
    }
  } catch (error) {
    logError("Disconnecting a Bluetooth device", error);
  }
}

function createCentralLink(device: Device): CentralLink {
  return {
    maxPacketSize: getMaxPacketSize(device.mtu),
    sendPacket: (packet) =>
      device.writeCharacteristicWithResponseForService(
        SERVICE_UUID,
        WRITE_UUID,
        packet,
      ),
    // The monitor ends with an error when the device disconnects.
    subscribe: (onPacket, onDisconnect) =>
      device.monitorCharacteristicForService(
        SERVICE_UUID,
        NOTIFY_UUID,
        (error, characteristic) => {
          if (error) {
            onDisconnect();
          } else if (characteristic?.value) {
            onPacket(characteristic.value);
          }
        },
      ),
    disconnect: () => disconnectDevice(device),
  };
}

export const blePlxCentral: BluetoothCentral = {
  scan(onDevice) {
    const manager = getManager();
    const logScanError = (error: unknown) =>
      logError("Scanning for Bluetooth screens", error);
    const reportTimesByDeviceId = new Map<string, number>();

    function reportDevice({ id }: Device) {
      const nowMs = deviceClock.getMonotonicTimeMs();
      const reportedAtMs = reportTimesByDeviceId.get(id) ?? -Infinity;
      if (nowMs - reportedAtMs >= REPORT_INTERVAL_MS) {
        reportTimesByDeviceId.set(id, nowMs);
        onDevice(id);
      }
    }

    // Switching Bluetooth off ends a scan, so one starts at each power-on.
    const subscription = manager.onStateChange((state) => {
      if (state === State.PoweredOn) {
        manager
          .startDeviceScan(
            [SERVICE_UUID],
            { allowDuplicates: true },
            (error, device) =>
              device ? reportDevice(device) : logScanError(error),
          )
          .catch(logScanError);
      }
    }, true);

    return () => {
      subscription.remove();
      manager.stopDeviceScan().catch(logScanError);
    };
  },

  async connect(deviceId) {
    const device = await getManager().connectToDevice(deviceId, {
      requestMTU: MAX_MTU,
      timeout: CONNECT_TIMEOUT_MS,
    });
    try {
      // iOS has negotiated the MTU only by the time discovery returns.
      return createCentralLink(
        await device.discoverAllServicesAndCharacteristics(),
      );
    } catch (error) {
      await disconnectDevice(device);
      throw error;
    }
  },
};

/** iOS only. The state stays `Unknown` until the user answers the prompt. */
export function isBluetoothAuthorized(): Promise<boolean> {
  return new Promise((resolve) => {
    const subscription = getManager().onStateChange((state) => {
      if (state !== State.Unknown && state !== State.Resetting) {
        subscription.remove();
        resolve(state !== State.Unauthorized);
      }
    }, true);
  });
}
