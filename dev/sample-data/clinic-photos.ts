import { insertImage } from '@inlay/server/images/storage';
import sharp from 'sharp';
import type { BuilderContext, ClinicAccount } from '../builders/accounts.ts';

// Drawings of made-up clinics, in place of photographs.

interface Palette {
  wall: string;
  accent: string;
  floor: string;
}

const PALETTES: Palette[] = [
  { wall: '#F3EFE7', accent: '#3E9C9A', floor: '#D6B98F' },
  { wall: '#EEF2F6', accent: '#5578B8', floor: '#C9CDD3' },
  { wall: '#FAF0E8', accent: '#DB8A6B', floor: '#C9A67C' },
];
const GLASS = '#CDE7F5';
const METAL = '#A9B2BC';
const LEAF = '#5E9E68';
const WHITE = '#FFFFFF';

type Bounds = [x: number, y: number, width: number, height: number];

function drawRectangle([x, y, width, height]: Bounds, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function drawLine(path: string, stroke: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawPlant(x: number): string {
  const leaves = `M${x} 150v-34M${x} 148l-13 -24M${x} 148l13 -24`;
  return drawLine(leaves, LEAF, 9) + drawRectangle([x - 10, 146, 20, 24], WHITE, 4);
}

function drawToothMark(x: number, y: number, fill: string): string {
  const outline = 'c-12 -8 -16 4 -11 12c1 16 6 18 8 8q3 -7 6 0c2 10 7 8 8 -8c5 -8 1 -20 -11 -12z';
  return `<path d="M${x} ${y}${outline}" fill="${fill}"/>`;
}

function drawEntrance({ accent }: Palette): string[] {
  return [
    drawRectangle([30, 18, 240, 40], accent, 4),
    drawToothMark(150, 27, WHITE),
    drawRectangle([40, 70, 220, 82], GLASS),
    drawLine('M40 152V70H260V152M112 70V152M150 70V152M188 70V152', WHITE, 4),
    drawLine('M143 104v18M157 104v18', METAL, 3),
    drawRectangle([112, 160, 76, 14], accent, 3),
    drawPlant(60),
    drawPlant(240),
  ];
}

function drawTreatmentRoom({ accent }: Palette): string[] {
  return [
    drawRectangle([176, 24, 100, 70], GLASS),
    drawLine('M176 24H276V94H176ZM226 24V94', WHITE, 4),
    drawRectangle([10, 104, 44, 58], WHITE, 3),
    drawLine('M24 118h16M24 134h16M66 168V48L104 30L122 46', METAL, 4),
    drawLine('M112 56L136 44', WHITE, 13),
    drawLine('M150 140V172M124 176H178', METAL, 11),
    drawLine('M100 104L130 132H180L220 148', accent, 19),
    drawLine('M80 86l7 7', accent, 14),
    drawPlant(270),
  ];
}

function drawReception({ accent, floor }: Palette): string[] {
  return [
    drawRectangle([20, 22, 136, 130], WHITE),
    drawToothMark(88, 48, accent),
    drawRectangle([112, 88, 26, 18], METAL, 2),
    drawRectangle([28, 110, 120, 56], accent, 4),
    drawRectangle([22, 105, 132, 8], floor, 3),
    drawRectangle([186, 48, 52, 38], GLASS, 3),
    drawLine('M182 154v12M242 154v12', METAL, 4),
    drawRectangle([176, 116, 72, 24], accent, 8),
    drawRectangle([172, 142, 80, 14], accent, 6),
    drawPlant(276),
  ];
}

const SCENES = [drawEntrance, drawTreatmentRoom, drawReception];

function renderScene(palette: Palette, shapes: string[]): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="750" height="500" viewBox="0 0 300 200">
    ${drawRectangle([0, 0, 300, 152], palette.wall)}
    ${drawRectangle([0, 152, 300, 48], palette.floor)}
    ${shapes.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export async function insertSampleClinicPhotos(
  { db, clock }: BuilderContext,
  clinics: ClinicAccount[],
): Promise<void> {
  const createdAt = clock.now();
  for (const [paletteIndex, palette] of PALETTES.entries()) {
    const owners = clinics.filter((_, index) => index % PALETTES.length === paletteIndex);
    for (const drawScene of SCENES) {
      const content = await renderScene(palette, drawScene(palette));
      for (const { userId } of owners)
        await insertImage(db, { ownerUserId: userId, kind: 'clinic_photo', content, createdAt });
    }
  }
}
