import { z } from "zod";

import { createMemoryStorage } from "../../../dev/fakes/createFakeAdapters";
import { createStoredValue } from "../../../src/core/storage/createStoredValue";

test("a value is stored under format version 1", async () => {
  const storage = createMemoryStorage();
  await createStoredValue(storage, "count", z.number()).write(3);
  expect(await storage.read("count")).toBe('{"version":1,"value":3}');
});

test("the last of several overlapping writes wins", async () => {
  const storedValue = createStoredValue(
    createMemoryStorage(),
    "count",
    z.number(),
  );
  await Promise.all([
    storedValue.write(1),
    storedValue.remove(),
    storedValue.write(3),
  ]);
  expect(await storedValue.read()).toBe(3);
});

test("a failed write does not block the next", async () => {
  const storage = createMemoryStorage();
  const storedValue = createStoredValue(storage, "count", z.number());
  jest.spyOn(storage, "write").mockRejectedValueOnce(new Error("disk full"));
  await expect(storedValue.write(1)).rejects.toThrow("disk full");
  await storedValue.write(2);
  expect(await storedValue.read()).toBe(2);
});

test("a corrupt value is logged and read as absent", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  const storage = createMemoryStorage();
  await storage.write("count", '{"version":1,"val');
  expect(
    await createStoredValue(storage, "count", z.number()).read(),
  ).toBeUndefined();
  expect(warn).toHaveBeenCalledTimes(1);
});
