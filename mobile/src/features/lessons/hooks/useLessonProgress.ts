import type { LessonProgress, LessonProgressInput, NextLesson } from '@keelson/core/api/lessons';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getJson, putJson } from '@/api/apiClient';
import { NO_ERROR_TOAST, queryClient } from '@/api/queryClient';

const PROGRESS_KEY = ['lessons', 'progress'];
const NEXT_LESSON_KEY = ['lessons', 'next'];

export function useLessonProgress(): UseQueryResult<LessonProgress[]> {
  return useQuery({
    queryKey: PROGRESS_KEY,
    queryFn: ({ signal }) => getJson<LessonProgress[]>('/lessons/progress', { signal }),
  });
}

export function useNextLesson(): UseQueryResult<NextLesson> {
  return useQuery({
    queryKey: NEXT_LESSON_KEY,
    queryFn: ({ signal }) => getJson<NextLesson>('/lessons/next', { signal }),
    // It depends on the profile, situation and holdings, which other screens edit.
    staleTime: 0,
  });
}

export function useSaveProgress(
  slug: string,
): UseMutationResult<LessonProgress[], Error, LessonProgressInput> {
  return useMutation({
    ...NO_ERROR_TOAST,
    // Saves run in sequence, so an earlier reply never replaces a later one in the cache.
    scope: { id: 'lesson-progress' },
    mutationFn: (input) => putJson<LessonProgress[]>(`/lessons/${slug}/progress`, input),
    onSuccess(progress, { quiz_answers }) {
      queryClient.setQueryData(PROGRESS_KEY, progress);
      if (quiz_answers) void queryClient.invalidateQueries({ queryKey: NEXT_LESSON_KEY });
    },
  });
}
