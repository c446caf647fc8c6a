import Zeroconf from "react-native-zeroconf";

import { logError, runInBackground } from "../../../logError";
import type { ServiceDiscovery } from "./createWifiTransport";

/** Declared as `_setcall._tcp` under `NSBonjourServices` in Info.plist. */
const serviceType = { type: "setcall", protocol: "tcp" };

/** iOS reveals a refusal only by this timeout, which must outlast an open prompt. */
const PROMPT_TIMEOUT_SECONDS = 20;
const STATUS_TIMEOUT_SECONDS = 2;

export const zeroconfDiscovery: ServiceDiscovery = {
  async publish(screenId, port) {
    const zeroconf = new Zeroconf();
    // Publishing reports through promises, so it needs no event listeners.
    zeroconf.removeDeviceListeners();
    // The library withdraws by name, so two overlapping servers need two names.
    const { name } = await zeroconf.publishService({
      ...serviceType,
      name: `${screenId}-${port}`,
      port,
      txt: { id: screenId },
    });
    return () =>
      runInBackground(
        "Withdrawing the mDNS service",
        zeroconf.unpublishService(name),
      );
  },

  browse(onScreen) {
    const zeroconf = new Zeroconf();
    zeroconf.on("error", (error) => logError("Browsing mDNS", error));
    zeroconf.on("resolved", ({ ipv4: [host], port, txt }) => {
      if (host && txt.id) {
        onScreen(txt.id, { host, port });
      }
    });
    zeroconf.scan(serviceType);
    return () => {
      zeroconf.stop();
      zeroconf.removeDeviceListeners();
    };
  },
};

/** iOS only. The first call shows the Local Network prompt. */
export async function isLocalNetworkAuthorized(
  mayPrompt: boolean,
): Promise<boolean> {
  const zeroconf = new Zeroconf();
  zeroconf.removeDeviceListeners();
  const access = await zeroconf.checkLocalNetworkAccess({
    ...serviceType,
    timeout: mayPrompt ? PROMPT_TIMEOUT_SECONDS : STATUS_TIMEOUT_SECONDS,
  });
  // "unknown" means that no network answered, which is not a refusal.
  return access !== "denied";
}
