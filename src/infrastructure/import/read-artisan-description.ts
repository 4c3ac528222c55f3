import { readText, type ArtisanProfile } from './artisan-fields';

export interface ArtisanDescription {
  /** One line of at most 60 characters. */
  beanName: string | null;
  /** Never truncated, so it can exceed the limit for typed notes. */
  notes: string;
}

const MAX_BEAN_NAME_LENGTH = 60;
const DEFAULT_TITLE = 'Roaster Scope';

export function readArtisanDescription(profile: ArtisanProfile): ArtisanDescription {
  const title = readText(profile['title']);
  const labels = [readText(profile['beans']), title === DEFAULT_TITLE ? '' : title].filter((label) => label !== '');
  const beanName = labels[0]?.split('\n', 1)[0]?.slice(0, MAX_BEAN_NAME_LENGTH).trim() ?? null;
  const paragraphs = [
    ...labels.filter((label) => label !== beanName),
    readText(profile['roastingnotes']),
    readText(profile['cuppingnotes']),
  ];
  return { beanName, notes: paragraphs.filter((paragraph) => paragraph !== '').join('\n\n') };
}
