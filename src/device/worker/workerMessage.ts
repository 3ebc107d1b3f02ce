/**
 * A task's input or output in the form that crosses between runtimes.
 *
 * react-native-worklets makes a native call for every nested value, copies the whole buffer behind
 * every view, replaces lone surrogates, reuses its copy of an object that it has sent before, and
 * freezes sent objects in debug builds. A new message of one string and one buffer avoids all that.
 */
export type WorkerMessage = { json: string; buffer: ArrayBuffer };

/** Stands for a Uint8Array in `json`. No task value has keys that come from user data. */
type BufferRange = { $byteOffset: number; $byteLength: number };

export function encodeWorkerMessage(value: unknown): WorkerMessage {
  const parts: { bytes: Uint8Array; byteOffset: number }[] = [];
  let totalByteLength = 0;

  const json = JSON.stringify({ value }, (_key, member: unknown) => {
    if (!(member instanceof Uint8Array)) {
      return member;
    }
    const range: BufferRange = { $byteOffset: totalByteLength, $byteLength: member.length };
    parts.push({ bytes: member, byteOffset: totalByteLength });
    totalByteLength += member.length;
    return range;
  });

  const allBytes = new Uint8Array(totalByteLength);
  parts.forEach(part => allBytes.set(part.bytes, part.byteOffset));
  return { json, buffer: allBytes.buffer };
}

/** The Uint8Arrays in the result are views on `buffer`. */
export function decodeWorkerMessage<Value>({ json, buffer }: WorkerMessage): Value {
  function reviveBytes(_key: string, member: unknown): unknown {
    return isBufferRange(member)
      ? new Uint8Array(buffer, member.$byteOffset, member.$byteLength)
      : member;
  }

  // A reviver costs one call per value, and most outputs contain no bytes.
  const reviver = json.includes('"$byteOffset"') ? reviveBytes : undefined;
  return JSON.parse(json, reviver).value;
}

function isBufferRange(value: unknown): value is BufferRange {
  return typeof value === 'object' && value !== null && '$byteOffset' in value;
}
