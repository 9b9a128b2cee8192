import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../node/findChromium';
import { createRandom } from '../scenarios/random';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');
const ICON_SIZE = 1024;
const CLOTH_COLOR = '#6d2a2e';
const FONT_PATH =
  require.resolve('@expo-google-fonts/playfair-display/600SemiBold/PlayfairDisplay_600SemiBold.ttf');

/** Returns the outline of a page whose fore edge and bottom edge are irregular. */
function buildPagePath(seed: number): string {
  const random = createRandom(seed);
  const points = ['252,182'];
  for (let y = 182; y < 820; y += random.getInteger(12, 26))
    points.push(`${742 + random.getInteger(-8, 8)},${y}`);
  for (let x = 742; x > 262; x -= random.getInteger(14, 30))
    points.push(`${x},${824 + random.getInteger(-5, 5)}`);
  return `M${points.join('L')}L252,824Z`;
}

function buildLetter(color: string): string {
  return `<text x="496" y="648" font-family="Playfair" font-size="440" text-anchor="middle" fill="${color}">D</text>`;
}

const PAGE_MARK = `
  <g stroke-width="8" stroke-linejoin="round" style="filter: drop-shadow(0 10px 14px #0005)">
    <path d="${buildPagePath(2)}" transform="translate(30 22)" fill="#d4ab5c" stroke="#d4ab5c"/>
    <path d="${buildPagePath(5)}" fill="#f7eddd" stroke="#f7eddd"/>
  </g>
  ${buildLetter(CLOTH_COLOR)}
  <path d="M352 726h106m76 0h106" stroke="#b98d3f" stroke-width="6"/>
  <path d="M496 708l18 18-18 18-18-18z" fill="#b98d3f"/>`;

/** Scales `content` about the centre to fit the safe zone of an Android adaptive icon. */
function fitSafeZone(content: string): string {
  return `<g transform="translate(512 512) scale(0.66) translate(-512 -512)">${content}</g>`;
}

const ICONS = {
  icon: `<rect width="1024" height="1024" fill="${CLOTH_COLOR}"/>${PAGE_MARK}`,
  'splash-icon': `<circle cx="512" cy="512" r="512" fill="${CLOTH_COLOR}"/>${PAGE_MARK}`,
  'adaptive-icon': fitSafeZone(PAGE_MARK),
  'monochrome-icon': fitSafeZone(
    `<mask id="page"><path d="${buildPagePath(5)}" fill="#fff"/>${buildLetter('#000')}</mask>
    <rect width="1024" height="1024" mask="url(#page)"/>`,
  ),
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  const fontUrl = `data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}`;

  for (const [name, content] of Object.entries(ICONS)) {
    await page.setContent(`<style>@font-face { font-family: Playfair; src: url(${fontUrl}) } body { margin: 0 }</style>
      <svg viewBox="0 0 ${ICON_SIZE} ${ICON_SIZE}">${content}</svg>`);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
