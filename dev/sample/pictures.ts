// Draws a figure's photos on a canvas: out of its box, and the box from the front and the back.
import { loadAsync } from 'expo-font';

import { FONTS } from '../../constants/typography';
import type { FigureRecord } from '../records';
import { drawCharacter, type Look, lookOf } from './character';
import { block, type Brush, disc, fade, polygon, write } from './brush';

export const PICTURE = { width: 1440, height: 1080 };
const THUMBNAIL_WIDTH = 256;

// The origin is the picture's centre. The subject stays where a square or a wide crop keeps it.
const FLOOR = 370;
const BOX = { left: -310, top: -360, width: 520, height: 730, depth: 110 };
const CARD = '#fffdf8';

export interface View {
  caption: string;
  draw(brush: Brush, subject: FigureRecord, look: Look): void;
}

function drawRoom(brush: Brush, { tone }: Look): void {
  block(brush, fade(brush, -540, 300, tone(4), tone(6)), -720, -540, 1440, 840);
  disc(brush, '#ffffff55', 0, -30, 470);
  block(brush, fade(brush, 280, 540, '#f7cf9f', '#eab478'), -720, 280, 1440, 260);
  block(brush, '#00000012', -720, 280, 1440, 8);
}

/** Draws the carton, and leaves the origin at the top left corner of its face. */
function drawCarton(brush: Brush, { tone }: Look): void {
  const { left, top, width, height, depth } = BOX;
  brush.translate(left, top);
  const far = width + depth;
  polygon(
    brush,
    '#5a2d0030',
    [0, height],
    [30, height + 22],
    [far + 10, height + 22],
    [far + 90, height - 56],
    [far, height - 56],
  );
  polygon(brush, tone(11), [width - 4, 0], [far, 30], [far, height - 56], [width - 4, height]);
  block(brush, CARD, 0, 0, width, height, 6);
}

function drawBoxFront(brush: Brush, subject: FigureRecord, look: Look): void {
  const { tone } = look;
  drawCarton(brush, look);
  block(brush, tone(9), 0, 0, BOX.width, 112, [6, 6, 0, 0]);
  write(brush, subject.series?.toUpperCase() ?? '', '#fff', {
    x: 205,
    y: 58,
    size: 38,
    width: 350,
  });
  disc(brush, CARD, 452, 56, 42);
  write(brush, subject.itemNumber ?? '★', tone(12), { x: 452, y: 58, size: 34, width: 68 });

  block(brush, fade(brush, 136, 610, tone(3), tone(5)), 36, 136, 448, 474, 36);
  drawCharacter(brush, look, 260, 588, 370);
  polygon(brush, '#ffffff38', [150, 136], [250, 136], [36, 440], [36, 298]);
  if (subject.variants?.[0]) {
    disc(brush, '#ffc53d', 430, 552, 60);
    write(brush, subject.variants[0], '#4f3422', { x: 430, y: 553, size: 24, width: 100 });
  }
  write(brush, subject.name, tone(12), { x: 260, y: 670, size: 50, width: 450 });
}

function drawBoxBack(brush: Brush, subject: FigureRecord, look: Look): void {
  const { tone } = look;
  drawCarton(brush, look);
  write(brush, subject.series ?? subject.name, tone(12), { x: 260, y: 62, size: 44, width: 450 });
  for (let place = 0; place < 6; place++) {
    const other = place === 0 ? look : lookOf(`${subject.name}${place}`);
    const x = 36 + (place % 3) * 154;
    const y = 118 + Math.floor(place / 3) * 232;
    block(brush, other.tone(4), x, y, 140, 218, 20);
    drawCharacter(brush, other, x + 70, y + 200, 150);
  }
  [230, 200, 140].forEach((length, line) =>
    block(brush, tone(6), 36, 612 + line * 30, length, 14, 7),
  );
  for (let bar = 0; bar < 20; bar++)
    block(brush, '#222', 306 + bar * 9, 608, 2 + ((bar * bar) % 5), 82);
}

function drawOutOfBox(brush: Brush, _subject: FigureRecord, look: Look): void {
  drawCharacter(brush, look, 0, FLOOR, 650);
}

export const VIEWS: readonly View[] = [
  { caption: 'Out of box', draw: drawOutOfBox },
  { caption: 'Box front', draw: drawBoxFront },
  { caption: 'Box back', draw: drawBoxBack },
];

async function render(subject: FigureRecord, view: View, width: number): Promise<Blob> {
  const scale = width / PICTURE.width;
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height: PICTURE.height * scale,
  });
  const brush = canvas.getContext('2d', { willReadFrequently: true })!;
  const look = lookOf(subject.name);
  brush.setTransform(scale, 0, 0, scale, canvas.width / 2, canvas.height / 2);
  drawRoom(brush, look);
  view.draw(brush, subject, look);
  // `toBlob` waits for idle time, which makes fifty pictures take many seconds.
  return (await fetch(canvas.toDataURL('image/jpeg', 0.85))).blob();
}

export async function drawPicture(subject: FigureRecord, view: View) {
  await loadAsync(FONTS);
  return {
    full: await render(subject, view, PICTURE.width),
    thumbnail: await render(subject, view, THUMBNAIL_WIDTH),
  };
}
