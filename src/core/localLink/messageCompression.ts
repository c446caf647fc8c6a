/** Both ends empty their dictionaries after the message that takes them past this length. */
const MAX_DICTIONARY_LENGTH = 2 * 1024 * 1024;

/** Zero-width, so that every segment of an object's JSON begins with "{" and none reads as an index. */
const SEGMENT_BOUNDARY_PATTERN = /(?=\{)/;
const INDEX_PATTERN = /^\d+$/;

/**
 * Returns a function that splits the JSON of an object into lines, and replaces each
 * line that it has sent before with its index. A state message repeats most of
 * the previous one's sets and actions, and Bluetooth moves only a few kB a second.
 */
export function createCompressor(): (json: string) => string {
  const indexesBySegment = new Map<string, number>();
  let dictionaryLength = 0;

  return (json) => {
    const lines = json.split(SEGMENT_BOUNDARY_PATTERN).map((segment) => {
      const index = indexesBySegment.get(segment);
      if (index !== undefined) return index;
      indexesBySegment.set(segment, indexesBySegment.size);
      dictionaryLength += segment.length;
      return segment;
    });
    if (dictionaryLength > MAX_DICTIONARY_LENGTH) {
      indexesBySegment.clear();
      dictionaryLength = 0;
    }
    return lines.join("\n");
  };
}

/** Returns the inverse of one compressor. It throws on an unknown index, or a result longer than `maxLength`. */
export function createDecompressor(
  maxLength: number,
): (text: string) => string {
  const segments: string[] = [];
  let dictionaryLength = 0;

  function readLine(line: string): string {
    if (!INDEX_PATTERN.test(line)) {
      segments.push(line);
      dictionaryLength += line.length;
      return line;
    }
    const segment = segments[Number(line)];
    if (segment === undefined)
      throw new Error(`index must be below ${segments.length}, got ${line}`);
    return segment;
  }

  return (text) => {
    const messageSegments = text.split("\n").map(readLine);
    const length = messageSegments.reduce((sum, item) => sum + item.length, 0);
    if (length > maxLength)
      throw new Error(
        `message length must be at most ${maxLength}, got ${length}`,
      );
    if (dictionaryLength > MAX_DICTIONARY_LENGTH) {
      segments.length = 0;
      dictionaryLength = 0;
    }
    return messageSegments.join("");
  };
}
