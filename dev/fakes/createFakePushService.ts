import type {
  NotificationContent,
  PushService,
} from "../../src/core/adapters/Notifications";
import { createEmitter } from "../../src/core/adapters/subscription";

export interface FakePushService extends PushService {
  registeredTokens: string[];
  sent: { memberIds: string[]; payload: NotificationContent }[];
}

/** Records each notification and delivers it to this device's subscribers. */
export function createFakePushService(): FakePushService {
  const deliveries = createEmitter<NotificationContent>();
  const fake: FakePushService = {
    registeredTokens: [],
    sent: [],
    async register(token) {
      fake.registeredTokens.push(token);
    },
    async notify(memberIds, payload) {
      fake.sent.push({ memberIds, payload });
      deliveries.emit(payload);
    },
    subscribe: deliveries.subscribe,
  };
  return fake;
}
