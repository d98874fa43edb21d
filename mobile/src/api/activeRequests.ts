const activeControllers = new Set<AbortController>();

/** Runs `sendRequest` with a signal that `callerSignal` and `abortActiveRequests` both abort. */
export async function trackRequest<Result>(
  callerSignal: AbortSignal | undefined,
  sendRequest: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  if (callerSignal?.aborted) abortRequest();
  callerSignal?.addEventListener('abort', abortRequest);
  activeControllers.add(controller);
  try {
    return await sendRequest(controller.signal);
  } finally {
    activeControllers.delete(controller);
    callerSignal?.removeEventListener('abort', abortRequest);
  }
}

export function abortActiveRequests(): void {
  activeControllers.forEach((controller) => controller.abort());
}
