import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromiumPath } from '../find-chromium';

/** Values for the CSS variables of logo.svg. */
type LogoColors = Record<'bean-start' | 'bean-end' | 'ray' | 'cloud-start' | 'cloud-end', string>;

interface ImageSpec {
  fileName: string;
  sizePx: number;
  hasBackground: boolean;
  /** `scale` is the logo's width as a fraction of the image's. Without `colors`, those of logo.svg apply. */
  logo?: { scale: number; colors?: LogoColors };
}

const COLORS_ON_LIGHT: LogoColors = {
  'bean-start': '#7C2D10',
  'bean-end': '#3B1C0E',
  ray: '#B23E12',
  'cloud-start': '#E0805A',
  'cloud-end': '#B23E12',
};

const WHITE: LogoColors = {
  'bean-start': '#FFF',
  'bean-end': '#FFF',
  ray: '#FFF',
  'cloud-start': '#FFF',
  'cloud-end': '#FFF',
};

/** Keeps the logo inside the 66 dp safe circle of Android's 108 dp adaptive icon. */
const ADAPTIVE_SCALE = 0.58;

const IMAGES: ImageSpec[] = [
  { fileName: 'icon.png', sizePx: 1024, hasBackground: true, logo: { scale: 0.96 } },
  { fileName: 'icon-dark.png', sizePx: 1024, hasBackground: false, logo: { scale: 0.96 } },
  { fileName: 'adaptive-background.png', sizePx: 432, hasBackground: true },
  { fileName: 'adaptive-foreground.png', sizePx: 1024, hasBackground: false, logo: { scale: ADAPTIVE_SCALE } },
  {
    fileName: 'adaptive-monochrome.png',
    sizePx: 1024,
    hasBackground: false,
    logo: { scale: ADAPTIVE_SCALE, colors: WHITE },
  },
  { fileName: 'notification-icon.png', sizePx: 96, hasBackground: false, logo: { scale: 1.12, colors: WHITE } },
  { fileName: 'splash-light.png', sizePx: 768, hasBackground: false, logo: { scale: 1, colors: COLORS_ON_LIGHT } },
  { fileName: 'splash-dark.png', sizePx: 768, hasBackground: false, logo: { scale: 1 } },
];

export async function generateImages(sourceDirectory: string, outputDirectory: string): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
      await page.setContent(composeHtml(image, sourceDirectory));
      await page.screenshot({ path: path.join(outputDirectory, image.fileName), omitBackground: !image.hasBackground });
    }
  } finally {
    await browser.close();
  }
}

function composeHtml({ hasBackground, logo }: ImageSpec, sourceDirectory: string): string {
  const layers: string[] = [];
  if (hasBackground) layers.push(createLayer(path.join(sourceDirectory, 'background.svg'), ''));
  if (logo) {
    const colorVariables = Object.entries(logo.colors ?? {}).map(([name, color]) => `--${name}: ${color};`);
    const style = `scale: ${logo.scale}; ${colorVariables.join(' ')}`;
    layers.push(createLayer(path.join(sourceDirectory, 'logo.svg'), style));
  }
  return layers.join('');
}

function createLayer(svgPath: string, style: string): string {
  return `<div style="position: fixed; inset: 0; ${style}">${readFileSync(svgPath, 'utf8')}</div>`;
}
