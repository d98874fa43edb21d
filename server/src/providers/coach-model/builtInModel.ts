import type { CoachModel, CoachModelRequest } from './coachModel';

/** Composes the answer from the tools' own text. It needs no upstream, so it is always available. */
export const builtInModel = {
  providerName: 'Keelson',

  async *streamAnswer({ toolOutputs }: Pick<CoachModelRequest, 'toolOutputs'>) {
    yield toolOutputs.map((output) => output.text).join('\n\n');
  },
} satisfies CoachModel;
