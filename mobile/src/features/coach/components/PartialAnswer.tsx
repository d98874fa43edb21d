import { closePartialMarkdown } from '@keelson/core/coach/answerText';
import type { ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { Column } from '@/components/Flex';
import { MarkdownText } from '@/components/MarkdownText';

import { TypingIndicator } from './TypingIndicator';

type PartialAnswerProps = { text: string };
type StreamedAnswerProps = { textStore: StoreApi<string> };

/** An answer that is still being written. */
export function PartialAnswer({ text }: PartialAnswerProps): ReactElement {
  return (
    <Column gap="xs">
      {text !== '' && <MarkdownText>{closePartialMarkdown(text)}</MarkdownText>}
      <TypingIndicator />
    </Column>
  );
}

/** The only subscriber to `textStore`, so a delta re-renders nothing else. */
export function StreamedAnswer({ textStore }: StreamedAnswerProps): ReactElement {
  return <PartialAnswer text={useStore(textStore)} />;
}
