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

/** Returns a function that is true for a message only if it has seen no later one from that sender. */
export function createSequenceFilter(): (message: Sequence) => boolean {
  const lastSequences = new Map<string, number>();
  return ({ launchId, sequence }) => {
    const isLatest = sequence > (lastSequences.get(launchId) ?? -1);
    if (isLatest) lastSequences.set(launchId, sequence);
    return isLatest;
  };
}
