import { createServerGateway } from "../../api/createServerGateway";
import type { DeviceAdapters } from "../DeviceAdapters";
import { appActivity } from "./appState";
import { createDeviceStorage } from "./asyncStorage";
import { blePlxCentral } from "./bluetooth/blePlx";
import { createBluetoothTransport } from "./bluetooth/createBluetoothTransport";
import { configuredServerUrl } from "./buildConfig";
import { createActivityKitCountdown } from "./countdown/createActivityKitCountdown";
import { createNotificationCountdown } from "./countdown/createNotificationCountdown";
import { deviceClock } from "./deviceClock";
import { pickSpreadsheet } from "./documentPicker";
import { haptics } from "./hapticFeedback";
import { keepAwake } from "./keepAwake";
import { keychainStorage } from "./keychain";
import { createDeepLinks } from "./linking";
import { deviceLocale } from "./localize";
import { createLocalLinkPermissions } from "./localLinkPermissions";
import { createNetworkMonitor } from "./netInfo";
import { createNotifeeAdapters } from "./notifee";
import { randomSource } from "./randomValues";
import { parseReleaseServerUrl } from "./serverUrl";
import { shareCsv } from "./share";
import NativeBluetoothPeripheral from "./specs/NativeBluetoothPeripheral";
import NativeLiveCountdown from "./specs/NativeLiveCountdown";
import { createTcpTransport } from "./wifi/tcpSocket";

export function createNativeAdapters(
  serverUrl = parseReleaseServerUrl(configuredServerUrl),
): DeviceAdapters {
  const storage = createDeviceStorage();
  const { notifications, notificationLinks, countdownNotifier } =
    createNotifeeAdapters(storage);
  return {
    appActivity,
    clock: deviceClock,
    deepLinks: createDeepLinks(notificationLinks),
    files: { pickSpreadsheet, shareCsv },
    haptics,
    keepAwake,
    liveCountdown: NativeLiveCountdown
      ? createActivityKitCountdown(NativeLiveCountdown)
      : createNotificationCountdown(countdownNotifier, storage, deviceClock),
    locale: deviceLocale,
    localLinkPermissions: createLocalLinkPermissions(storage),
    localTransports: [
      createTcpTransport(),
      createBluetoothTransport(blePlxCentral, NativeBluetoothPeripheral),
    ],
    network: createNetworkMonitor(),
    notifications,
    pushService: null,
    random: randomSource,
    secureStorage: keychainStorage,
    server: createServerGateway(serverUrl),
    storage,
  };
}
