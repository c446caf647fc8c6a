import type {
  CueSend,
  EmergencyClear,
  EmergencyRaise,
  HelpRequestCreate,
  HelpUpdate,
  OrderCommand,
  SetCommand,
} from "./protocol";

/** The member or screen on whose behalf an action is applied. */
export interface Actor {
  id: string;
  name: string;
}

interface ActionPayloads {
  "set.command": SetCommand;
  "order.command": OrderCommand;
  "cue.send": CueSend;
  "emergency.raise": EmergencyRaise;
  "emergency.clear": EmergencyClear;
  "help.request": HelpRequestCreate;
  "help.update": HelpUpdate;
}

export type ActionName = keyof ActionPayloads;

/** An action before it has an `actionId` and an `issuedAt`. */
export type ActionDraft = {
  [Name in ActionName]: {
    name: Name;
    payload: Omit<ActionPayloads[Name], "actionId" | "issuedAt">;
  };
}[ActionName];

/** What an action was about when it was issued. It outlives the open show. */
export interface ActionSubject {
  showId: string | null;
  stageId: string | null;
  stageName: string | null;
  artist: string | null;
  /** The sets whose version or existence the action changes. */
  setIds: string[];
}

/** Only `name` and `payload` go to the server. */
export type Action = {
  [Name in ActionName]: { name: Name; payload: ActionPayloads[Name] };
}[ActionName] & { actor: Actor; subject: ActionSubject };
