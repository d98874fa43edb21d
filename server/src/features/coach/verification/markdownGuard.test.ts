import { describe, expect, it } from 'vitest';

import { isMarkdownAllowed, removeForeignAddresses } from './markdownGuard';

const sources = [{ title: 'Story', as_of: null, url: 'https://news.example/story' }];

describe('isMarkdownAllowed', () => {
  it.each([
    '**Bold** text, a list and 3 < 5.',
    'BRK.B is a U.S. stock, e.g. one you hold.',
    'See [your plan](/coach?section=plan).',
    'See [the story](https://news.example/story).',
    'IRS.gov has the limits.',
  ])('accepts %s', (markdown) => {
    expect(isMarkdownAllowed(markdown, sources)).toBe(true);
  });

  it.each([
    '![chart](https://news.example/story)',
    '[Claim](https://other.example)',
    '[Claim](https://news.example/story?balance=100)',
    '[Claim](//other.example)',
    '[Claim](javascript:alert(1))',
    '[Ask](/chat/new?question=sell)',
    '[Profile](/users/maya)',
    '[other.example](/portfolio)',
    '[Claim][1]',
    '[1]: /somewhere',
    '<img src=x>',
    'Go to https://other.example now.',
    'Go to other.example now.',
    '&#36;999',
  ])('rejects %s', (markdown) => {
    expect(isMarkdownAllowed(markdown, sources)).toBe(false);
  });
});

it('removeForeignAddresses keeps only the addresses of sources', () => {
  const markdown = '[Visit https://other.example now](https://news.example/story)';
  expect(removeForeignAddresses(markdown, sources)).toBe(
    '[Visit … now](https://news.example/story)',
  );
});
