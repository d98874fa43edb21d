import type { Lesson } from '@keelson/core/api/lessons';
import { findTerm } from '@keelson/core/lessons/glossary';
import type { ReactElement } from 'react';

import { MarkdownText } from '@/components/MarkdownText';
import { openTerm } from '@/components/termStore';

type LessonTextProps = { markdown: string; terms: Lesson['terms'] };

/** Lesson prose in which each bold name of one of `terms` opens its definition. */
export function LessonText({ markdown, terms }: LessonTextProps): ReactElement {
  const linkedMarkdown = markdown.replace(/\*\*(.+?)\*\*/g, (boldText, name: string) => {
    const term = findTerm(terms, name);
    return term ? `[${boldText}](${terms.indexOf(term)})` : boldText;
  });

  function openLinkedTerm(termIndex: string): void {
    const term = terms[Number(termIndex)];
    if (term) openTerm(term.term);
  }

  return <MarkdownText onLinkPress={openLinkedTerm}>{linkedMarkdown}</MarkdownText>;
}
