// Draws the app's icon and the mark of its splash screen. Run it after changing the drawing.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const SIDE = 1024;
const SCALLOPS = 16;

/** A notary's seal: a scalloped disc, with a ring and a tick cut out of it. */
function seal(radius) {
  const point = index => {
    const angle = (2 * Math.PI * (index + 0.5)) / SCALLOPS;
    return `${(92 * Math.sin(angle)).toFixed(2)} ${(-92 * Math.cos(angle)).toFixed(2)}`;
  };
  const edge = Array.from({ length: SCALLOPS }, (_, index) => `A 23 23 0 0 1 ${point(index + 1)}`);
  return `<g transform="translate(${SIDE / 2} ${SIDE / 2}) scale(${radius / 100})">
    <mask id="cut" maskUnits="userSpaceOnUse" x="-110" y="-110" width="220" height="220">
      <path d="M ${point(0)} ${edge.join(' ')} Z" fill="#fff"/>
      <g fill="none" stroke="#000" stroke-linecap="round" stroke-linejoin="round">
        <circle r="71" stroke-width="4"/>
        <path d="M -31 3 L -10 24 L 32 -22" stroke-width="15"/>
      </g>
    </mask>
    <circle r="110" fill="#fff" mask="url(#cut)"/>
  </g>`;
}

const GROUND = `<linearGradient id="blue" x2="0" y2="1"><stop stop-color="#1283D4"/><stop offset="1" stop-color="#005A9C"/></linearGradient>
  <rect width="${SIDE}" height="${SIDE}" fill="url(#blue)"/>`;

const draw = content =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">${content}</svg>`,
    ),
  );
const asset = name => fileURLToPath(new URL(`../assets/${name}`, import.meta.url));

// The App Store refuses an icon with an alpha channel. Android shows only the mark's middle 61%.
await draw(GROUND + seal(350))
  .removeAlpha()
  .toFile(asset('icon.png'));
await draw(seal(260)).toFile(asset('mark.png'));
