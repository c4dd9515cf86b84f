import { renderJpeg } from './svg';

const WIDTH = 1200;
const HEIGHT = 900;
const STEEL = '#aab2ba';
const DARK_STEEL = '#39424b';
const PANEL = '#dfe3e6';

/** A rectangle shaded as a horizontal cylinder. */
function drawCylinder(x: number, y: number, width: number, height: number, color: string): string {
  const shape = `x="${x}" y="${y}" width="${width}" height="${height}" rx="${Math.min(width, height) / 7}"`;
  return `<rect ${shape} fill="${color}"/><rect ${shape} fill="url(#cylinder)"/>`;
}

function drawBox(x: number, y: number, width: number, height: number, color: string): string {
  const shape = `x="${x}" y="${y}" width="${width}" height="${height}" rx="8"`;
  return `<rect ${shape} fill="${color}"/><rect ${shape} fill="url(#box)" stroke="#0004" stroke-width="2"/>`;
}

function drawDisc(x: number, y: number, radius: number, color: string): string {
  const shape = `cx="${x}" cy="${y}" r="${radius}"`;
  return `<circle ${shape} fill="${color}"/><circle ${shape} fill="url(#box)" stroke="#0005" stroke-width="3"/>`;
}

function drawFins(x: number, y: number, width: number, finCount: number): string {
  return Array.from(
    { length: finCount },
    (_, index) =>
      `<rect x="${x}" y="${y + index * 26}" width="${width}" height="9" rx="4" fill="#0005"/>`,
  ).join('');
}

function drawFan(x: number, y: number, radius: number): string {
  const blades = [0, 90, 180, 270].map(
    (angle) =>
      `<ellipse cx="${x + radius / 2}" cy="${y}" rx="${radius * 0.42}" ry="${radius * 0.22}" fill="#7d8791" transform="rotate(${angle + 25} ${x} ${y})"/>`,
  );
  const guardRings = [0.35, 0.5, 0.65, 0.8, 0.95].map(
    (scale) =>
      `<circle cx="${x}" cy="${y}" r="${radius * scale}" fill="none" stroke="${PANEL}" stroke-width="4"/>`,
  );
  return (
    drawDisc(x, y, radius, '#222930') +
    blades.join('') +
    guardRings.join('') +
    drawDisc(x, y, radius / 5, PANEL)
  );
}

const SHAPES = {
  motor: (color: string): string[] => [
    drawBox(330, 660, 520, 70, DARK_STEEL),
    drawCylinder(850, 450, 190, 64, STEEL),
    drawCylinder(210, 310, 170, 350, color),
    drawCylinder(790, 320, 100, 330, color),
    drawBox(490, 200, 200, 110, color),
    drawCylinder(350, 290, 470, 390, color),
    drawFins(375, 325, 420, 13),
    drawBox(505, 430, 160, 96, PANEL),
  ],
  pump: (color: string): string[] => [
    drawBox(180, 670, 850, 60, DARK_STEEL),
    drawBox(335, 220, 110, 170, color),
    drawBox(295, 190, 190, 40, STEEL),
    drawCylinder(520, 460, 140, 100, STEEL),
    drawCylinder(640, 370, 360, 300, color),
    drawFins(665, 400, 310, 10),
    drawDisc(390, 505, 170, color),
    drawDisc(390, 505, 100, STEEL),
    drawDisc(390, 505, 58, '#1b2127'),
  ],
  compressor: (color: string): string[] => [
    drawBox(330, 660, 60, 70, DARK_STEEL),
    drawBox(810, 660, 60, 70, DARK_STEEL),
    drawCylinder(220, 420, 760, 260, color),
    drawBox(330, 395, 540, 30, DARK_STEEL),
    drawCylinder(350, 235, 250, 160, DARK_STEEL),
    drawBox(650, 190, 190, 205, STEEL),
    drawFins(665, 210, 160, 7),
    drawDisc(900, 385, 42, '#fff'),
    drawBox(520, 500, 160, 96, PANEL),
  ],
  condenser: (color: string): string[] => [
    drawBox(290, 690, 90, 40, DARK_STEEL),
    drawBox(820, 690, 90, 40, DARK_STEEL),
    drawBox(230, 200, 740, 500, PANEL),
    drawFan(490, 450, 205),
    drawBox(760, 250, 160, 56, color),
    drawFins(760, 360, 160, 11),
  ],
  cabinet: (color: string): string[] => [
    drawBox(340, 690, 520, 40, DARK_STEEL),
    drawBox(330, 120, 270, 575, PANEL),
    drawBox(600, 120, 270, 575, PANEL),
    drawBox(385, 190, 160, 110, color),
    drawDisc(410, 360, 17, '#3fae5a'),
    drawDisc(465, 360, 17, '#e3a82b'),
    drawDisc(520, 360, 17, '#cf4434'),
    drawBox(620, 380, 18, 110, DARK_STEEL),
    '<path d="M740 200l62 108h-124z" fill="#f1c62d" stroke="#222" stroke-width="7"/>',
    drawFins(385, 550, 160, 4),
    drawFins(660, 550, 160, 4),
  ],
  monitor: (color: string): string[] => [
    drawBox(440, 700, 320, 30, STEEL),
    drawBox(560, 590, 80, 115, STEEL),
    drawBox(240, 170, 720, 440, '#1b2127'),
    drawBox(260, 190, 680, 390, color),
    drawBox(330, 250, 380, 250, PANEL),
    drawFins(360, 300, 320, 6),
  ],
  rack: (color: string): string[] => [
    ...[300, 490, 680].flatMap((y) => [
      drawBox(300, y - 130, 170, 130, '#c9a06a'),
      drawBox(490, y - 100, 200, 100, '#d6b383'),
      drawBox(720, y - 140, 170, 140, '#bd935c'),
      drawBox(260, y, 680, 26, '#e07b28'),
    ]),
    drawBox(240, 130, 32, 600, color),
    drawBox(928, 130, 32, 600, color),
  ],
};

export type EquipmentShape = keyof typeof SHAPES;

/** Draws a piece of equipment in a plant room. */
export function drawEquipment(shape: EquipmentShape, color: string): Promise<Buffer> {
  const body = `
    <defs>
      <linearGradient id="cylinder" x2="0" y2="1">
        <stop stop-color="#fff" stop-opacity="0.05"/>
        <stop offset="0.25" stop-color="#fff" stop-opacity="0.35"/>
        <stop offset="0.55" stop-opacity="0"/><stop offset="1" stop-opacity="0.5"/>
      </linearGradient>
      <linearGradient id="box" x2="1" y2="1">
        <stop stop-color="#fff" stop-opacity="0.2"/><stop offset="1" stop-opacity="0.22"/>
      </linearGradient>
      <radialGradient id="shadow">
        <stop stop-opacity="0.55"/><stop offset="1" stop-opacity="0"/>
      </radialGradient>
    </defs>
    ${drawBox(-10, -10, WIDTH + 20, 650, '#b9c0c4')}
    ${drawCylinder(-20, 50, WIDTH + 40, 36, '#8c969e')}
    ${drawBox(1080, -10, 34, 650, '#c9a534')}
    ${drawBox(-10, 630, WIDTH + 20, 280, '#77807f')}
    <rect y="820" width="${WIDTH}" height="18" fill="#d9b93a"/>
    <ellipse cx="600" cy="732" rx="520" ry="54" fill="url(#shadow)"/>
    ${SHAPES[shape](color).join('')}`;
  return renderJpeg(WIDTH, HEIGHT, body);
}
