/** What a person typed, understood; or the reason it was not, fit to show beside the field. */
export type Parsed<Value> = { value: Value; error?: undefined } | { value?: undefined; error: string };

/** The value of a field that its form has already checked. */
export function valueOf<Value>(parsed: Parsed<Value>): Value {
  if (parsed.error !== undefined) throw new Error(parsed.error);
  return parsed.value;
}
