import { collapseWhitespace } from '@core/text';
import { MAX_NAME_LENGTH } from '@domain/input/field-schemas';

import { ARTISAN_DEFAULT_TITLES } from './artisan-default-titles';
import { readText, type ArtisanProfile } from './artisan-fields';

interface ArtisanDescription {
  /** One line of at most `MAX_NAME_LENGTH` characters. */
  beanName: string | null;
  /** Never truncated, so it can exceed the limit for typed notes. */
  notes: string;
}

function readLabel(value: unknown): string {
  const label = readText(value);
  return ARTISAN_DEFAULT_TITLES.has(label) ? '' : label;
}

/** Truncates `line` at a space where it has one, and never inside a surrogate pair. */
function truncateName(line: string): string {
  if (line.length <= MAX_NAME_LENGTH) return line;
  const spaceIndex = line.lastIndexOf(' ', MAX_NAME_LENGTH);
  return line.slice(0, spaceIndex === -1 ? MAX_NAME_LENGTH : spaceIndex).replace(/[\ud800-\udbff]$/, '');
}

/** The name is the first line of `beans`, else of `title`. Whatever else those two say precedes the notes. */
export function readArtisanDescription(profile: ArtisanProfile): ArtisanDescription {
  const beans = readLabel(profile['beans']);
  const title = readLabel(profile['title']);
  const label = beans === '' ? title : beans;
  const [firstLine = ''] = label.split('\n', 1);
  const fullName = collapseWhitespace(firstLine);
  const beanName = truncateName(fullName);

  const paragraphs = [
    title === label || title === beanName ? '' : title,
    beanName === fullName ? label.slice(firstLine.length).trim() : label,
    readText(profile['roastingnotes']),
    readText(profile['cuppingnotes']),
  ];
  return {
    beanName: beanName === '' ? null : beanName,
    notes: paragraphs.filter((paragraph) => paragraph !== '').join('\n\n'),
  };
}
