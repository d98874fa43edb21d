import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  type GlossaryEntry,
  type Lesson,
  type LessonPreview,
  type Track,
  TRACK_IDS,
} from '@keelson/core/api/lessons';
import type { TaxLimits } from '@keelson/core/tax/taxLimits';
import { fillTaxPlaceholders, hasTaxPlaceholder } from '@keelson/core/tax/taxPlaceholders';
import { cloneDeepWith, memoize, once, sortBy } from 'es-toolkit';

import { CONTENT_DIRECTORY } from '../../paths';
import { type LessonTemplate, parseLessonFile } from './lessonFile';

export type Curriculum = {
  /** In curriculum order. */
  lessons: Lesson[];
  lessonsBySlug: Map<string, Lesson>;
  tracks: Track[];
  /** In alphabetical order. */
  glossary: GlossaryEntry[];
};

const LESSONS_DIRECTORY = path.join(CONTENT_DIRECTORY, 'lessons');

const loadLessonTemplates = once((): LessonTemplate[] => {
  const templates = readdirSync(LESSONS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.md'))
    .map((fileName) =>
      parseLessonFile(
        path.basename(fileName, '.md'),
        readFileSync(path.join(LESSONS_DIRECTORY, fileName), 'utf8'),
      ),
    );
  return sortBy(templates, ['position']);
});

/** The files are parsed once per process, and their placeholders filled once per tax year. */
export const loadCurriculum = memoize((limits: TaxLimits): Curriculum => {
  const lessons = loadLessonTemplates().map((template) => fillLessonTemplate(template, limits));
  return {
    lessons,
    lessonsBySlug: new Map(lessons.map((lesson) => [lesson.slug, lesson])),
    tracks: TRACK_IDS.map((id) => ({
      id,
      lessons: lessons.filter(({ track }) => track === id).map(createLessonPreview),
    })),
    glossary: sortBy(lessons.flatMap(listGlossaryEntries), [({ term }) => term.toLowerCase()]),
  };
});

export function createLessonPreview({
  slug,
  title,
  track,
  reading_minutes,
}: Lesson): LessonPreview {
  return { slug, title, track, reading_minutes };
}

function fillLessonTemplate(template: LessonTemplate, limits: TaxLimits): Lesson {
  if (!hasTaxPlaceholder(JSON.stringify(template))) return { ...template, tax_year: null };
  const filledTemplate = cloneDeepWith(template, (value: unknown) =>
    typeof value === 'string' ? fillTaxPlaceholders(value, limits) : undefined,
  );
  return { ...filledTemplate, tax_year: limits.taxYear };
}

function listGlossaryEntries({ terms, slug, title }: Lesson): GlossaryEntry[] {
  return terms.map((term) => ({ ...term, lesson_slug: slug, lesson_title: title }));
}
