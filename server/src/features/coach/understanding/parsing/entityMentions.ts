import { isEnglishWord, isStopWord } from '../../../../text/englishWords';
import { type Evidence, hasEvidence, isBrandUsage, isListedWith } from './contextEvidence';
import type { Entity, EntityIndex, NameEntry } from './entityIndex';
import { loadNameLists } from './nameLists';
import { type Span, splitTokens, type Token } from './tokens';

export type EntityMention = Span & { entity: Entity; isTicker: boolean };

type Candidate = EntityMention & NameEntry;

const MAX_NAME_TOKEN_COUNT = 5;
const TICKER_PATTERN = /^[a-z]{1,5}$/i;
const SHARE_CLASS_PATTERN = /^[ ./-][abc]$/i;

const FILING_NOUN_PATTERN = /\b(?:13-?f|filings?|(?<!\bmy )(?:holdings|portfolio))\b/i;
const FUND_ACTION_PATTERN =
  /^(?: (?!(?:i|a|to|or|and|my)\b)\w+){0,2} (?:own|hold|buy|bought|sell|sold|add|trim|dump|exit|cut|ha(?:ve|s)$|invest|stake|moves|trades|purchase|(?:top|biggest|largest|new) )/i;

/** Returns the securities, indexes, sectors, assets and funds that `text` names, in order. */
export function findEntityMentions(text: string, index: EntityIndex): EntityMention[] {
  const candidates = listCandidates(text, index).filter(
    (candidate) => candidate.isTicker || !isSecurity(candidate) || !isBrandUsage(text, candidate),
  );
  const confirmed = candidates.filter((candidate) =>
    hasEvidence(candidate.requiredEvidence, text, candidate),
  );
  return candidates
    .filter(
      (candidate) =>
        confirmed.includes(candidate) ||
        confirmed.some((other) => isSecurity(other) && isListedWith(text, candidate, other)),
    )
    .map((mention) => resolveListedFund(text, mention));
}

function isSecurity({ entity }: EntityMention): boolean {
  return entity.kind === 'security' || entity.kind === 'unknown_security';
}

/** True for a company that people mostly name as their bank, card, broker, platform or shop. */
export function isServiceBrand({ entity, isTicker }: EntityMention): boolean {
  return (
    !isTicker && 'symbol' in entity && loadNameLists().service_brands.includes(entity.symbol ?? '')
  );
}

function listCandidates(text: string, index: EntityIndex): Candidate[] {
  const tokens = splitTokens(text);
  const candidates: Candidate[] = [];
  for (const [tokenIndex, token] of tokens.entries()) {
    if (token.key === '' || token.start < (candidates.at(-1)?.end ?? 0)) continue;
    const name = matchName(tokens.slice(tokenIndex, tokenIndex + MAX_NAME_TOKEN_COUNT), index);
    const ticker = matchTicker(text, token, tokens[tokenIndex + 1], index);
    const candidate = selectCandidate(name, ticker) ?? matchMisspelledName(token, index);
    if (candidate) candidates.push(candidate);
  }
  return candidates;
}

/** A name wins ("DOW" is the index), unless the ticker is certain and covers as much text. */
function selectCandidate(name: Candidate | null, ticker: Candidate | null): Candidate | null {
  if (!name || !ticker) return name ?? ticker;
  const isCertain = ticker.requiredEvidence === 'none' && ticker.entity.kind === 'security';
  return isCertain && isSecurity(name) && ticker.end >= name.end ? ticker : name;
}

/** Returns the longest name that starts at the first of `tokens`. */
function matchName(tokens: Token[], { entryByNameKey }: EntityIndex): Candidate | null {
  let candidate: Candidate | null = null;
  let key = '';
  for (const token of tokens) {
    if (token.key === '') continue;
    key += token.key;
    const entry =
      entryByNameKey.get(key) ?? (token.isPossessive ? entryByNameKey.get(`${key}s`) : undefined);
    if (entry) {
      candidate = { ...entry, start: tokens[0]?.start ?? 0, end: token.end, isTicker: false };
    }
  }
  return candidate;
}

function matchMisspelledName(token: Token, index: EntityIndex): Candidate | null {
  // A final "s" is often a possessive typed without its apostrophe.
  const owner = index.entryByNameKey.get(token.key.replace(/s$/, ''));
  if (index.isLessonWord(token.key) && owner?.entity.kind !== 'fund') return null;
  const entry = owner ?? index.entryByNameKey.get(index.correctNameKey(token.key));
  if (entry?.requiredEvidence !== 'none') return null;
  const { start, end, key } = token;
  const isDistinctive = key.length >= 6 && !isEnglishWord(key);
  const requiredEvidence = isDistinctive ? 'none' : 'name_position';
  return { entity: entry.entity, requiredEvidence, start, end, isTicker: false };
}

function matchTicker(
  text: string,
  token: Token,
  nextToken: Token | undefined,
  index: EntityIndex,
): Candidate | null {
  if (!TICKER_PATTERN.test(token.text)) return null;
  const isCashtag = text[token.start - 1] === '$';
  const span = { start: token.start - Number(isCashtag), end: token.end, isTicker: true };

  const classSymbol = nextToken && findShareClassSymbol(text, token, nextToken, index);
  if (nextToken && classSymbol) {
    const entity: Entity = { kind: 'security', symbol: classSymbol };
    return { ...span, end: nextToken.end, entity, requiredEvidence: 'none' };
  }

  const isUpperCase = token.text === token.text.toUpperCase() && !isAllCapitals(text);
  const getEvidence = isUpperCase ? getUpperCaseEvidence : getLowerCaseEvidence;
  const requiredEvidence = isCashtag ? 'none' : getEvidence(token.key, index);
  if (requiredEvidence === null) return null;
  const ticker = index.tickerByKey.get(token.key);
  const entity: Entity = ticker
    ? { kind: 'security', symbol: ticker.symbol }
    : { kind: 'unknown_security', symbol: token.text.toUpperCase() };
  return { ...span, entity, requiredEvidence };
}

/** "brk b" and "BRK-B" both give `BRK.B`. */
function findShareClassSymbol(
  text: string,
  token: Token,
  classToken: Token,
  index: EntityIndex,
): string | null {
  const classText = text.slice(token.end, classToken.start) + classToken.text;
  if (!SHARE_CLASS_PATTERN.test(classText) || isEnglishWord(token.key)) return null;
  const symbol = index.tickerByKey.get(token.key + classToken.key)?.symbol;
  return symbol?.includes('.') ? symbol : null;
}

/** Returns null for a word that is never a ticker in upper case. */
function getUpperCaseEvidence(word: string, index: EntityIndex): Evidence | null {
  const ticker = index.tickerByKey.get(word);
  const isReserved = isStopWord(word) || loadNameLists().abbreviations.has(word);
  const isOrdinaryWord = isEnglishWord(word) || index.isLessonWord(word);
  if (!ticker) return isReserved || isOrdinaryWord || word.length < 3 ? null : 'name_position';
  if (isReserved) return 'security_term';
  if (ticker.isWellKnown) return word.length === 1 ? 'name_position' : 'none';
  return isOrdinaryWord ? 'security_term' : 'name_position';
}

/** Returns null for a word that is never a ticker in lower case. */
function getLowerCaseEvidence(word: string, index: EntityIndex): Evidence | null {
  const ticker = index.tickerByKey.get(word);
  if (!ticker || isStopWord(word) || loadNameLists().abbreviations.has(word)) return null;
  if (!ticker.isWellKnown) {
    const isOrdinaryWord = isEnglishWord(word) || index.isLessonWord(word);
    return isOrdinaryWord || word.length < 3 ? null : 'name_position';
  }
  if (word.length === 1) return 'security_term';
  if (isEnglishWord(word)) return index.isLessonWord(word) ? 'security_term' : 'name_position';
  return word.length === 2 ? 'name_position' : 'none';
}

/** In a sentence typed in capitals, upper case does not mark a ticker. */
function isAllCapitals(text: string): boolean {
  return !/[a-z]/.test(text) && text.split(' ').length > 2;
}

/** "What did Berkshire buy?" names the fund, and "Should I buy Berkshire?" names its stock. */
function resolveListedFund(text: string, mention: EntityMention): EntityMention {
  const { entity, end } = mention;
  if (entity.kind !== 'fund' || entity.symbol === null) return mention;
  const isFund = FILING_NOUN_PATTERN.test(text) || FUND_ACTION_PATTERN.test(text.slice(end));
  return isFund ? mention : { ...mention, entity: { kind: 'security', symbol: entity.symbol } };
}
