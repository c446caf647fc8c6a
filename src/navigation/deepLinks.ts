import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
} from "@react-navigation/native";

import type { RootStackParamList } from "./types";

const URL_PREFIX = "setcall://";

const LINKING_CONFIG: LinkingOptions<RootStackParamList>["config"] = {
  screens: {
    CueSheet: "cues/:stageId",
    FreeTimer: "timer",
    HelpInbox: "help",
    MemberTabs: {
      screens: { Run: "run/:stageId?", Emergency: "emergency" },
    },
  },
};

/** Returns the root route that `url` names and the action that opens it. */
export function parseDeepLink(url: string) {
  const state = url.startsWith(URL_PREFIX)
    ? getStateFromPath(url.slice(URL_PREFIX.length), LINKING_CONFIG)
    : undefined;
  const routeName = state?.routes[0]?.name;
  const action = state && getActionFromState(state, LINKING_CONFIG);
  return routeName && action ? { routeName, action } : null;
}
