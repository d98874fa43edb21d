import type {
  GlossaryEntry,
  Lesson,
  LessonPreview,
  LessonSearchResult,
  Track,
} from '@keelson/core/api/lessons';
import { HOUR_MS } from '@keelson/core/math/timeUnits';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getJson } from '@/api/apiClient';
import { MEMORY_ONLY } from '@/api/queryClient';

/** Lesson content changes only with a server release or a new tax year. */
const CONTENT_STALE_TIME_MS = HOUR_MS;

export function useTracks(): UseQueryResult<Track[]> {
  return useContentQuery('/tracks');
}

/** The lessons of every track, in reading order. Empty until the tracks have loaded. */
export function useAllLessons(): LessonPreview[] {
  return useTracks().data?.flatMap(({ lessons }) => lessons) ?? [];
}

export function useLesson(slug: string): UseQueryResult<Lesson> {
  return useContentQuery(`/lessons/${encodeURIComponent(slug)}`);
}

export function useGlossary(): UseQueryResult<GlossaryEntry[]> {
  return useContentQuery('/glossary');
}

export function useLessonSearch(query: string): UseQueryResult<LessonSearchResult[]> {
  return useQuery({
    ...MEMORY_ONLY,
    queryKey: ['lessons', 'search', query],
    queryFn: ({ signal }) =>
      getJson<LessonSearchResult[]>('/lessons/search', { params: { q: query }, signal }),
    enabled: query !== '',
    placeholderData: keepPreviousData,
  });
}

function useContentQuery<Content>(path: string): UseQueryResult<Content> {
  return useQuery({
    queryKey: ['lessons', 'content', path],
    queryFn: ({ signal }) => getJson<Content>(path, { signal }),
    staleTime: CONTENT_STALE_TIME_MS,
  });
}
