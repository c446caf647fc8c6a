import { z } from "zod";

import {
  cueSchema,
  emergencySchema,
  helpRequestSchema,
  operatorOverlaySchema,
  screenReportSchema,
  showSchema,
  stageSchema,
} from "../../models/schemas";
import { sequenceSchema } from "./messageSequence";

const linkedStateSchema = z.object({
  show: showSchema,
  stage: stageSchema,
  emergencies: z.array(emergencySchema),
  clearedEmergencyIds: z.array(z.string()),
  flashes: z.array(cueSchema),
});

const stateMessageSchema = sequenceSchema.extend({
  type: z.literal("state"),
  /** Null when unchanged since the last message on this link. */
  confirmed: linkedStateSchema.nullable(),
  overlay: operatorOverlaySchema,
  /** Raises that wait for the operator's decision. A screen that has one keeps it, and no other gets it. */
  heldActionIds: z.array(z.string()),
});

export const operatorMessageSchema = z.discriminatedUnion("type", [
  stateMessageSchema,
  z.object({
    type: z.literal("clock"),
    heartbeatSentAtMs: z.number(),
    serverTimeMs: z.number(),
    sampledAtMs: z.number().nullable(),
  }),
  z.object({ type: z.literal("resync"), deviceId: z.string() }),
]);

const statusMessageSchema = sequenceSchema.extend({
  type: z.literal("status"),
  stageId: z.string().nullable(),
  hasServerLink: z.boolean(),
  report: screenReportSchema.nullable(),
  /** The unresolved ones, whether or not the server has them. */
  helpRequests: z.array(helpRequestSchema),
});

export const screenMessageSchema = z.discriminatedUnion("type", [
  statusMessageSchema,
  /** `sentAtMs` is on the screen's monotonic clock. The operator answers with `clock`. */
  z.object({ type: z.literal("heartbeat"), sentAtMs: z.number() }),
]);

export type LinkedState = z.infer<typeof linkedStateSchema>;
export type StateMessage = z.infer<typeof stateMessageSchema>;
export type StatusMessage = z.infer<typeof statusMessageSchema>;
export type OperatorMessage = z.infer<typeof operatorMessageSchema>;
export type ScreenMessage = z.infer<typeof screenMessageSchema>;
