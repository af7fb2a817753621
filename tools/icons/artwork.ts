/** The colors of LOOK.md. */
const COLORS = { cream: '#FBF6EE', panel: '#231A14', amber: '#FFB454', accent: '#C2410C' };

/** The fryer is centered on the origin of a canvas that is 1000 units wide. */
const BODY = `<path d="M-120-330H120C220-330 262-270 268-170L284 190C288 280 240 330 150 330
  H-150C-240 330-288 280-284 190L-268-170C-262-270-220-330-120-330Z"/>`;
const PANEL = '<rect x="-196" y="-262" width="392" height="232" rx="84"/>';
const DRAWER_SEAM = '<rect x="-300" y="30" width="600" height="24"/>';
const HANDLE = '<rect x="-46" y="102" width="92" height="176" rx="46"/>';

function drawHeatWaves(color: string): string {
  const commands = [-92, 0, 92].map((x) => `M${x}-206c-46 44 46 76 0 120`).join('');
  return `<path d="${commands}" fill="none" stroke="${color}" stroke-width="34" stroke-linecap="round"/>`;
}

function wrapInSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-500 -500 1000 1000">${content}</svg>`;
}

function drawBody(color: string, cutouts: string): string {
  return `<mask id="body"><g fill="white">${BODY}</g>${cutouts}</mask>
    <g fill="${color}" mask="url(#body)">${BODY}</g>`;
}

type IconOptions = {
  scale: number;
  /** From 0 for a square to 500 for a circle. Omit it for a transparent background. */
  backgroundRadius?: number;
};

export function drawIcon({ scale, backgroundRadius }: IconOptions): string {
  const background =
    backgroundRadius === undefined
      ? ''
      : `<rect x="-500" y="-500" width="1000" height="1000" rx="${backgroundRadius}" fill="${COLORS.accent}"/>`;
  return wrapInSvg(`${background}<g transform="scale(${scale})">
    ${drawBody(COLORS.cream, DRAWER_SEAM)}
    <g fill="${COLORS.panel}">${PANEL}${HANDLE}</g>${drawHeatWaves(COLORS.amber)}</g>`);
}

/** White on transparent, because Android reads only the alpha channel of a tinted icon. */
export function drawSilhouette(scale: number): string {
  return wrapInSvg(`<g transform="scale(${scale})">
    ${drawBody('white', PANEL + DRAWER_SEAM + HANDLE)}${drawHeatWaves('white')}</g>`);
}
