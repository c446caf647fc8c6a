import { z } from "zod";

import type { Action } from "./Action";
import type { OperatorOverlay } from "./OperatorOverlay";
import type {
  Cue,
  Emergency,
  HelpRequest,
  Member,
  PairedScreen,
  ScreenReport,
  Show,
  Stage,
  StageSet,
} from "./protocol";

// Values read from device storage or the local link. Each schema is checked against its generated type.

const id = z.string();
const text = z.string();
const integer = z.int();
const instant = z.iso.datetime({ offset: true });
const cueKind = z.enum([
  "wrap_up",
  "final_song",
  "custom",
  "flash",
  "blackout",
  "clear",
]);
const helpRequestState = z.enum(["open", "acknowledged", "resolved"]);
const screenRole = z.enum(["monitor", "board"]);

export const memberSchema: z.ZodType<Member> = z.object({
  id,
  email: text,
  displayName: text,
  organizationId: id,
  organizationName: text,
});

export const showSchema: z.ZodType<Show> = z.object({
  id,
  name: text,
  date: z.iso.date(),
  timeZone: text,
  version: integer,
});

const stageSetSchema: z.ZodType<StageSet> = z.object({
  id,
  stageId: id,
  artist: text,
  position: integer,
  plannedStart: instant,
  durationSeconds: integer,
  state: z.enum(["pending", "running", "paused", "overrun", "done"]),
  startedAt: instant.nullable(),
  pausedAt: instant.nullable(),
  endedAt: instant.nullable(),
  pausedTotalSeconds: z.number(),
  extendedSeconds: integer,
  version: integer,
});

export const cueSchema: z.ZodType<Cue> = z.object({
  id,
  stageId: id,
  kind: cueKind,
  text: text.nullable(),
  setId: id.nullable(),
  screenId: id.nullable(),
  issuedAt: instant,
  sentBy: id,
  sentByName: text,
});

export const stageSchema: z.ZodType<Stage> = z.object({
  id,
  name: text,
  position: integer,
  revision: integer,
  curfew: text.nullable(),
  minimumChangeoverSeconds: integer,
  lastTransitionAt: instant.nullable(),
  sets: z.array(stageSetSchema),
  activeCue: cueSchema.nullable(),
  screenCues: z.array(cueSchema),
  undoableAction: z
    .object({
      actionId: id,
      issuedAt: instant,
      previousSets: z.array(stageSetSchema),
    })
    .nullable(),
});

export const emergencySchema: z.ZodType<Emergency> = z.object({
  id,
  showId: id,
  showName: text,
  stageId: id.nullable(),
  stageName: text.nullable(),
  text,
  active: z.boolean(),
  raisedBy: id,
  raisedByName: text,
  raisedAt: instant,
  clearedAt: instant.nullable(),
  clearedByName: text.nullable(),
});

export const helpRequestSchema: z.ZodType<HelpRequest> = z.object({
  id,
  screenId: id,
  screenName: text,
  showId: id,
  stageId: id,
  stageName: text,
  artist: text.nullable(),
  reason: text,
  state: helpRequestState,
  isDelivered: z.boolean(),
  createdAt: instant,
  handledBy: id.nullable(),
  handledByName: text.nullable(),
  handledAt: instant.nullable(),
});

export const localAddressSchema = z.object({ host: text, port: integer });

export const screenReportSchema: z.ZodType<ScreenReport> = z.object({
  content: z.object({
    role: screenRole,
    stage: z
      .object({
        id,
        name: text,
        showName: text,
        timeZone: text,
        minimumChangeoverSeconds: integer,
        sets: z.array(stageSetSchema),
      })
      .nullable(),
    cue: z.object({ id, kind: cueKind, text: text.nullable() }).nullable(),
    emergencies: z.array(emergencySchema),
  }),
  flashId: id.nullable(),
  localAddress: localAddressSchema.nullable(),
});

export const screenIdentitySchema = z.object({
  id,
  name: text,
  role: screenRole,
  stageId: id.nullable(),
  stageName: text.nullable(),
  showId: id.nullable(),
  linkKey: z.hex(),
}) satisfies z.ZodType<Omit<PairedScreen, "link" | "lastSeenAt" | "report">>;

function createActionSchema<Name extends string, Shape extends z.ZodRawShape>(
  name: Name,
  shape: Shape,
) {
  return z.object({
    name: z.literal(name),
    payload: z.object({ actionId: id, issuedAt: instant }).extend(shape),
    actor: z.object({ id, name: text }),
    subject: z.object({
      showId: id.nullable(),
      stageId: id.nullable(),
      stageName: text.nullable(),
      artist: text.nullable(),
      setIds: z.array(id),
    }),
  });
}

export const actionSchema: z.ZodType<Action> = z.discriminatedUnion("name", [
  createActionSchema("set.command", {
    stageId: id,
    setId: id,
    command: z.enum([
      "create",
      "edit",
      "delete",
      "start",
      "pause",
      "resume",
      "extend",
      "changeover",
      "end",
      "skip",
      "reset",
      "undo",
    ]),
    version: integer.optional(),
    artist: text.optional(),
    plannedStart: instant.optional(),
    durationSeconds: integer.optional(),
    startedAt: instant.optional(),
    seconds: integer.optional(),
    nextSetId: id.nullish(),
  }),
  createActionSchema("order.command", {
    showId: id,
    sets: z.array(
      z.object({
        setId: id,
        version: integer,
        stageId: id,
        position: integer,
        plannedStart: instant,
      }),
    ),
    expectedOrders: z
      .array(z.object({ stageId: id, setIds: z.array(id) }))
      .optional(),
  }),
  createActionSchema("cue.send", {
    stageId: id,
    kind: cueKind,
    text: text.nullish(),
    setId: id.nullish(),
    screenId: id.nullish(),
  }),
  createActionSchema("emergency.raise", {
    showId: id,
    emergencyId: id,
    stageId: id.nullable(),
    text,
    isCleared: z.boolean().optional(),
  }),
  createActionSchema("emergency.clear", { showId: id, emergencyId: id }),
  createActionSchema("help.request", {
    helpRequestId: id,
    reason: text,
    screenId: id.optional(),
  }),
  createActionSchema("help.update", {
    helpRequestId: id,
    state: helpRequestState,
  }),
]);

export const operatorOverlaySchema: z.ZodType<OperatorOverlay> = z.object({
  deviceId: id,
  actions: z.array(actionSchema),
  relatedStages: z.array(stageSchema),
  helpRequests: z.array(helpRequestSchema),
});
