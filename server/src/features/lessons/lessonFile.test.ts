import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { CONTENT_DIRECTORY } from '../../paths';
import { parseLessonFile } from './lessonFile';

const FILE_TEXT = readFileSync(path.join(CONTENT_DIRECTORY, 'lessons/budgeting.md'), 'utf8');

test('Windows line endings give the same lesson', () => {
  expect(parseLessonFile('budgeting', FILE_TEXT.replace(/\r?\n/g, '\r\n'))).toEqual(
    parseLessonFile('budgeting', FILE_TEXT),
  );
});

test.each([
  ['an unknown track', 'track: money-basics', 'track: cooking', /budgeting\.md.*track/s],
  ['an unknown key', 'position:', 'author: nobody\nposition:', /budgeting\.md.*author/s],
  [
    'an answer index out of range',
    /answer_index: \d/,
    'answer_index: 3',
    /quiz\[0\]\.answer_index/,
  ],
  ['a missing section', '## Example', '', /budgeting\.md must have/],
])(
  '%s throws an error that names it',
  (_description, searchValue, replacement, expectedMessage) => {
    expect(() => parseLessonFile('budgeting', FILE_TEXT.replace(searchValue, replacement))).toThrow(
      expectedMessage,
    );
  },
);
