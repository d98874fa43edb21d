import { once } from 'es-toolkit';

import { readContentLines } from '../src/text/contentFiles';
import { sampleItem } from './dataset';

const PLEASANTRY_INTERVAL = 7;

/** In each template, an ellipsis stands for the message. */
const loadTemplates = once(() => readContentLines('coach/pleasantries.txt'));

/** Wraps every seventh text in words such as "quick question", so that a model learns to ignore them. */
export function addPleasantry(text: string, index: number): string {
  if (index % PLEASANTRY_INTERVAL !== 0) return text;
  const template = sampleItem(loadTemplates(), index / PLEASANTRY_INTERVAL);
  return template?.replace('…', () => text) ?? text;
}
