/** The chat message that asks the coach for the lesson with this `title`. */
export function createLessonRequest(title: string): string {
  return `Teach me: ${title}`;
}
