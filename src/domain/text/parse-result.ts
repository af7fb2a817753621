/** The result of parsing typed text. `message` is shown to the user beside the field. */
export type ParseResult<Value> =
  { status: 'valid'; value: Value } | { status: 'invalid'; message: string };

/** For a field that is validated on every keystroke, where blank text is not yet an error. */
export type LiveParseResult<Value> = ParseResult<Value> | { status: 'empty' };
