import { type Lesson, lessonSchema } from '@keelson/core/api/lessons';
import { parse as parseYaml } from 'yaml';
import * as z from 'zod';

import { countWords } from '../../text/words';

/** A lesson whose text still holds its tax placeholders. */
export type LessonTemplate = Omit<Lesson, 'tax_year'>;

/** Slower than ordinary reading, since a learner stops to follow the arithmetic. */
const WORDS_PER_MINUTE = 180;

const FILE_PATTERN =
  /^---\n(?<frontMatter>.+?)\n---\s+## Explanation\s+(?<explanation>.+?)\s+## Example\s+(?<example>.+?)\s+## Common mistake\s+(?<common_mistake>.+?)\s*$/s;

const lessonFileSchema = z.strictObject({
  ...lessonSchema.omit({ slug: true, reading_minutes: true, tax_year: true }).shape,
  calculator: lessonSchema.shape.calculator.default(null),
  calculator_inputs: lessonSchema.shape.calculator_inputs.default({}),
});

/** Throws an error that names the file and each invalid field. */
export function parseLessonFile(slug: string, fileText: string): LessonTemplate {
  const { frontMatter, ...sections } =
    FILE_PATTERN.exec(fileText.replaceAll('\r\n', '\n'))?.groups ?? {};
  if (frontMatter === undefined) {
    throw new Error(
      `${slug}.md must have front matter and the sections Explanation, Example and Common mistake`,
    );
  }
  const { data, error } = lessonFileSchema.safeParse({ ...parseYaml(frontMatter), ...sections });
  if (error) throw new Error(`${slug}.md has invalid front matter:\n${z.prettifyError(error)}`);
  const wordCount = countWords(
    [data.summary, data.explanation, data.example, data.common_mistake].join(' '),
  );
  return { ...data, slug, reading_minutes: Math.ceil(wordCount / WORDS_PER_MINUTE) };
}
