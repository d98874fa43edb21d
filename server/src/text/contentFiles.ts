import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseYaml } from 'yaml';
import * as z from 'zod';

import { CONTENT_DIRECTORY } from '../paths';

/** `a, b c` gives `['a', 'b c']`. */
export const commaListSchema = z.string().transform((text) => text.split(/,\s+/));

/** Returns the non-blank lines of a text file under the content directory. */
export function readContentLines(relativePath: string): string[] {
  return readContentFile(relativePath)
    .split('\n')
    .filter((line) => line !== '');
}

/** Reads a file in which a `[heading]` labels the lines below it. Throws for an invalid heading. */
export function readLabelledLines<Label>(
  relativePath: string,
  headingSchema: z.ZodType<Label>,
): { text: string; label: Label }[] {
  const sections = readContentLines(relativePath)
    .join('\n')
    .split(/\n(?=\[)/);
  return sections.flatMap((section) => {
    const [heading = '', ...texts] = section.split('\n');
    const { data: label } = headingSchema.safeParse(heading.slice(1, -1));
    if (!label) throw new Error(`${relativePath} has the invalid heading "${heading}"`);
    return texts.map((text) => ({ text, label }));
  });
}

/** Throws when the YAML file under the content directory does not match `schema`. */
export function readContentYaml<Data>(relativePath: string, schema: z.ZodType<Data>): Data {
  return schema.parse(parseYaml(readContentFile(relativePath)));
}

export function readContentFile(relativePath: string): string {
  return readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8').replaceAll('\r\n', '\n');
}

/** Returns the paths of a directory's files, relative to the content directory and in order. */
export function listContentFiles(relativeDirectory: string): string[] {
  return readdirSync(path.join(CONTENT_DIRECTORY, relativeDirectory))
    .sort()
    .map((fileName) => path.join(relativeDirectory, fileName));
}
