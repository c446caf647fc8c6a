import {
  createFakeLocalTransport,
  type Packet,
} from "../../dev/fakes/createFakeLocalTransport";
import type { LocalTransport } from "../../src/core/adapters/LocalTransport";

/** One radio medium in memory. A device that is out of range silently loses every packet. */
export function createFakeVenue(kind: LocalTransport["kind"] = "wifi") {
  const receivers = new Map<string, (packet: Packet) => void>();

  const venue = {
    hostsOutOfRange: new Set<string>(),
    /** Every packet sent, while it is not null. */
    capturedPackets: null as Packet[] | null,
    filtersMulticast: false,
    latencyMs: 2,
    send(packet: Packet) {
      venue.capturedPackets?.push(packet);
      if (packet.to === null && venue.filtersMulticast) return;
      for (const [host, receive] of receivers) {
        const isLost =
          venue.hostsOutOfRange.has(packet.from) ||
          venue.hostsOutOfRange.has(host);
        if (!isLost && (packet.to === null || packet.to === host))
          setTimeout(receive, venue.latencyMs, packet);
      }
    },
    createTransport(host: string): LocalTransport {
      const subscribe = (receive: (packet: Packet) => void) => {
        receivers.set(host, receive);
        return () => receivers.delete(host);
      };
      return createFakeLocalTransport(
        { send: venue.send, subscribe },
        host,
        kind,
      );
    },
  };
  return venue;
}
