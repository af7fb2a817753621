export const TEMPERATURE_SCALES = ['F', 'C'] as const;
export type TemperatureScale = (typeof TEMPERATURE_SCALES)[number];

export function convertToCelsius(tempF: number): number {
  return ((tempF - 32) * 5) / 9;
}

/** Fryer dials move in steps of 5 °C. */
export function convertToFryerCelsius(tempF: number): number {
  return Math.round(convertToCelsius(tempF) / 5) * 5;
}

/** Both scales in the user's order, such as ["400 °F", "205 °C"]. */
export function getTemperatureLabels(
  tempF: number,
  firstScale: TemperatureScale,
  tempC = convertToFryerCelsius(tempF),
): [string, string] {
  const fahrenheitLabel = `${Math.round(tempF)} °F`;
  const celsiusLabel = `${Math.round(tempC)} °C`;
  return firstScale === 'F' ? [fahrenheitLabel, celsiusLabel] : [celsiusLabel, fahrenheitLabel];
}

export function formatFryerTemperature(
  tempF: number,
  firstScale: TemperatureScale,
  tempC?: number,
): string {
  return getTemperatureLabels(tempF, firstScale, tempC).join(' · ');
}

/** Rounds to 1 °C, because rounding to 5 °C could fall below the safe minimum. */
export function formatInternalTemperature(tempF: number, firstScale: TemperatureScale): string {
  return getTemperatureLabels(tempF, firstScale, convertToCelsius(tempF)).join(' · ');
}

export function formatDonenessLabel(doneTempF: number, firstScale: TemperatureScale): string {
  return `Done at ${formatInternalTemperature(doneTempF, firstScale)} inside`;
}
