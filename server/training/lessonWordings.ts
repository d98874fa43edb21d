import type { Lesson } from '@keelson/core/api/lessons';
import { getTaxLimits } from '@keelson/core/tax/taxLimits';
import * as z from 'zod';

import { loadCurriculum } from '../src/features/lessons/curriculum';
import { UNCOVERED_LABEL } from '../src/features/lessons/retrieval/lessonModel';
import { indexPassages } from '../src/features/lessons/retrieval/passages';
import { readContentLines, readLabelledLines } from '../src/text/contentFiles';
import { sampleItem } from './dataset';

export type LessonWording = {
  text: string;
  slug: string;
  /** Null when no single passage is known to answer `text`. */
  passageLabel: string | null;
  /** For a follow-up, the lesson under discussion; null when `text` stands alone. */
  precedingSlug: string | null;
};

/** Figures are not features, so any year gives the same models. */
const TAX_YEAR = 2027;
const FOLLOW_UP_MARK = '+ ';

export function loadLessons(): Lesson[] {
  return loadCurriculum(getTaxLimits(TAX_YEAR)).lessons;
}

/** Returns the ways to ask for each passage, and the questions that no lesson answers. */
export function loadLessonWordings(): LessonWording[] {
  const matchByLabel = indexPassages(loadLessons());
  const headingSchema = z.enum(['summary', 'general', ...matchByLabel.keys()]);
  const coveredWordings = loadLessons().flatMap(({ slug }) =>
    readLabelledLines(`coach/lesson-wordings/${slug}.txt`, headingSchema).map(
      ({ text, label }) => ({
        text,
        slug: matchByLabel.get(label)?.slug ?? slug,
        passageLabel: getPassageLabel(label, slug),
        precedingSlug: text.startsWith(FOLLOW_UP_MARK) ? slug : null,
      }),
    ),
  );
  const uncoveredWordings = readContentLines('coach/uncovered-questions.txt').map(
    (text, index) => ({
      text,
      slug: UNCOVERED_LABEL,
      passageLabel: null,
      precedingSlug:
        (text.startsWith(FOLLOW_UP_MARK) && sampleItem(loadLessons(), index)?.slug) || null,
    }),
  );
  return [...coveredWordings, ...uncoveredWordings];
}

function getPassageLabel(heading: string, slug: string): string | null {
  if (heading === 'general') return null;
  return heading === 'summary' ? slug : heading;
}
