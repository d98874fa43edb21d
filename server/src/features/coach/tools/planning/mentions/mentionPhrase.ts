import type { MentionContext } from '../../../understanding/question';

const PHRASE_BOUNDARY = /\b(?:and|but|or|plus|so|what|where|how|when)\b|[,;?]\s/;
const FILLER_WORDS =
  /\b(?:about|around|roughly|like|only|just|maybe|almost|nearly|already|still|currently|also|dollars|bucks|usd|a|an|the|my|our)\b/g;
const LEADING_UNIT = /^(?:per |each |every )?(?:(?:month|mo|year|yr|week)(?:s|ly)?|percent)\b ?/;

/** The phrase around a figure, with `#` in its place: "i owe # on card". */
export function getMentionPhrase({ precedingText, followingText }: MentionContext): string {
  const preceding = removeFillerWords(precedingText.split(PHRASE_BOUNDARY).at(-1) ?? '');
  const following = removeFillerWords(followingText.split(PHRASE_BOUNDARY)[0] ?? '');
  return `${preceding} # ${following.replace(LEADING_UNIT, '')}`.trim();
}

function removeFillerWords(text: string): string {
  return text.replace(/’/g, "'").replace(FILLER_WORDS, '').replace(/\s+/g, ' ').trim();
}
