/** Alternating pause and vibration durations, starting with a pause. */
export const VIBRATION_PATTERN_MS = [0, 400, 200, 400, 200, 400];
