import type { CoverFields } from '@/domain/book';
import { getTitleInitials } from '@/domain/titleInitials';
import { getCoverUri, type CoverServices } from '@/services/coverFiles';
import { withTemporaryFile } from '@/services/temporaryFiles';
import {
  COVER_FOIL_COLOR,
  COVER_FRAME,
  COVER_MEDALLION,
  getPlaceholderDesign,
} from '@/themes/placeholderCover';

import { escapeHtml } from './html';

const MIN_THUMBNAIL_WIDTH = 48;
const MAX_THUMBNAIL_WIDTH = 160;
/** The number of covers up to which each thumbnail has `MAX_THUMBNAIL_WIDTH`. */
const FULL_WIDTH_COVER_COUNT = 600;

export interface CoverRenderer {
  renderCover(book: CoverFields): Promise<string>;
  /** Returns the bindings that the covers rendered so far reference, each defined once. */
  renderDefinitions(): string;
}

/** Keeps the total pixel count constant in a large library, because the HTML is one string. */
export function getThumbnailWidth(coverCount: number): number {
  const scale = Math.min(1, Math.sqrt(FULL_WIDTH_COVER_COUNT / coverCount));
  return Math.max(MIN_THUMBNAIL_WIDTH, Math.round(MAX_THUMBNAIL_WIDTH * scale));
}

/** The cloth takes `currentColor`, so one definition serves every colour. */
function renderBinding(patternPath: string, patternIndex: number): string {
  const { x, y, width, height } = COVER_FRAME;
  const { cx, cy, r } = COVER_MEDALLION;
  return `<g id="binding-${patternIndex}">
    <rect width="100" height="150" fill="currentColor"/>
    <g fill="none" stroke="${COVER_FOIL_COLOR}">
      <path d="${patternPath}" stroke-opacity="0.26" stroke-width="0.6"/>
      <rect x="${x}" y="${y}" width="${width}" height="${height}" stroke-opacity="0.75"/>
      <circle cx="${cx}" cy="${cy}" r="${r}" fill="currentColor"/>
    </g>
    <rect x="4" width="2.2" height="150" fill-opacity="0.32"/>
  </g>`;
}

export function createCoverRenderer(
  services: CoverServices,
  thumbnailWidth: number,
): CoverRenderer {
  const { files, images } = services;
  const patternPaths: string[] = [];

  function renderPlaceholder(title: string): string {
    const { color, patternPath } = getPlaceholderDesign(title);
    if (!patternPaths.includes(patternPath)) patternPaths.push(patternPath);
    const initials = getTitleInitials(title);
    const fontSize = initials.length > 1 ? 22 : 28;
    const { cx, cy } = COVER_MEDALLION;
    return `<svg class="cover" viewBox="0 0 100 150" color="${color}" aria-hidden="true">
      <use href="#binding-${patternPaths.indexOf(patternPath)}"/>
      <text x="${cx}" y="${cy}" dy="0.35em" font-size="${fontSize}">${escapeHtml(initials)}</text>
    </svg>`;
  }

  function renderThumbnail(coverPath: string): Promise<string> {
    return withTemporaryFile(services, 'thumbnail.jpg', async (thumbnailUri) => {
      await images.writeReducedJpeg(getCoverUri(files, coverPath), thumbnailUri, thumbnailWidth);
      const base64 = await files.readBase64(thumbnailUri);
      return `<img class="cover" alt="" src="data:image/jpeg;base64,${base64}">`;
    });
  }

  return {
    async renderCover({ title, coverPath }) {
      if (coverPath === null) return renderPlaceholder(title);
      // As in the Library, a cover that is missing or cannot be decoded shows the placeholder.
      return renderThumbnail(coverPath).catch(() => renderPlaceholder(title));
    },
    renderDefinitions: () =>
      `<svg class="definitions"><defs>${patternPaths.map(renderBinding).join('')}</defs></svg>`,
  };
}
