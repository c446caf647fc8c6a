import {
  MAX_DURATION_SECONDS,
  MAX_EXTENSION_SECONDS,
  MAX_SHORT_TEXT_LENGTH,
  MIN_DURATION_SECONDS,
  MIN_EXTENSION_SECONDS,
} from "./limits";
import type { SetCommand } from "./protocol";
import { getTextError } from "./text";

function isIntegerBetween(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

function hasRequiredFields(command: SetCommand): boolean {
  const setFields = [
    command.artist,
    command.plannedStart,
    command.durationSeconds,
  ];
  if (command.command === "create") return !setFields.includes(undefined);
  if (command.version === undefined) return false;
  if (command.command === "edit") {
    return [...setFields, command.startedAt].some(
      (field) => field !== undefined,
    );
  }
  return command.command !== "extend" || command.seconds !== undefined;
}

/** Checks what can be checked without the stage. */
export function isValidSetCommand(command: SetCommand): boolean {
  const { artist, durationSeconds, seconds } = command;
  return (
    hasRequiredFields(command) &&
    (artist === undefined ||
      getTextError(artist, MAX_SHORT_TEXT_LENGTH) === null) &&
    (durationSeconds === undefined ||
      isIntegerBetween(
        durationSeconds,
        MIN_DURATION_SECONDS,
        MAX_DURATION_SECONDS,
      )) &&
    (seconds === undefined ||
      isIntegerBetween(seconds, MIN_EXTENSION_SECONDS, MAX_EXTENSION_SECONDS))
  );
}
