import { z } from "zod";

/** Orders the messages of one sender, which can arrive over two links at once. */
export const sequenceSchema = z.object({
  launchId: z.string(),
  sequence: z.int(),
});

type Sequence = z.infer<typeof sequenceSchema>;

export function createSequenceGenerator(launchId: string): () => Sequence {
  let sequence = 0;
  return () => ({ launchId, sequence: sequence++ });
}

/**
 * Returns a function that is true for a message only if it has seen no later one from `senderId`.
 * `linkIndex` counts this device's connections. It orders two launches of a sender, because every
 * connection of the earlier launch was made before any of the later one.
 */
export function createSequenceFilter(): (
  senderId: string,
  message: Sequence,
  linkIndex: number,
) => boolean {
  const latestBySender = new Map<string, Sequence & { linkIndex: number }>();
  return (senderId, { launchId, sequence }, linkIndex) => {
    const latest = latestBySender.get(senderId);
    const isLatest =
      !latest ||
      (launchId === latest.launchId
        ? sequence > latest.sequence
        : linkIndex > latest.linkIndex);
    if (isLatest)
      latestBySender.set(senderId, { launchId, sequence, linkIndex });
    return isLatest;
  };
}
