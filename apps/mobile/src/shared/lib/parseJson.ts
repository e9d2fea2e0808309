/** Returns undefined when `text` is not valid JSON, as after an interrupted write. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
