import { once } from 'node:events';

import type {
  CoachModel,
  CoachModelRequest,
} from '@keelson/server/providers/coach-model/coachModel';

/** Text to yield, an error to throw, or a function to await that may return text. */
type ScriptStep = string | Error | ((request: CoachModelRequest) => unknown);

type ScriptedModel = CoachModel & { setScript: (...steps: ScriptStep[]) => void };

/** A step that keeps the answer streaming until it is stopped. */
export async function waitForAbort({ signal }: CoachModelRequest): Promise<never> {
  if (!signal.aborted) await once(signal, 'abort');
  throw signal.reason;
}

/** A language model that plays its current script for every request. */
export function createScriptedModel(): ScriptedModel {
  let script: ScriptStep[] = ['A scripted answer.'];
  return {
    providerName: 'Scripted Labs',
    setScript(...steps) {
      script = steps;
    },
    async *streamAnswer(request) {
      for (const step of script) {
        if (step instanceof Error) throw step;
        const text = typeof step === 'function' ? await step(request) : step;
        if (typeof text === 'string') yield text;
      }
    },
  };
}
