import type {
  CoachModel,
  CoachModelRequest,
} from '@keelson/server/providers/coach-model/coachModel';

/** Wraps `model` and keeps every request, so that a test can inspect what would leave the server. */
export function createRecordingModel<Model extends CoachModel>(
  model: Model,
): Model & { requests: CoachModelRequest[] } {
  const requests: CoachModelRequest[] = [];
  return {
    ...model,
    requests,
    streamAnswer(request: CoachModelRequest) {
      requests.push(request);
      return model.streamAnswer(request);
    },
  };
}
