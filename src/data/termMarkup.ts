import type { TermId } from './terms';

const TERM_LINK_PATTERN = /\[([^[\]]+)\]\((\w+)\)/g;

interface TermMarkupSegment {
  text: string;
  termId?: TermId;
}

/** Splits `markup` into plain segments and links, which are written `[visible words](termId)`. */
export function parseTermMarkup(markup: string): TermMarkupSegment[] {
  const segments: TermMarkupSegment[] = [];
  let startIndex = 0;
  for (const match of markup.matchAll(TERM_LINK_PATTERN)) {
    const [link, text, termId] = match;
    segments.push({ text: markup.slice(startIndex, match.index) });
    segments.push({ text, termId: termId as TermId });
    startIndex = match.index + link.length;
  }
  segments.push({ text: markup.slice(startIndex) });
  return segments.filter(segment => segment.text !== '');
}

/** Replaces each link in `markup` with its visible words. */
export function stripTermMarkup(markup: string): string {
  return markup.replace(TERM_LINK_PATTERN, '$1');
}
