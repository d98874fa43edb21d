import type { ProfileInput } from '@keelson/core/api/profile';
import { beforeEach } from 'vitest';

import { DEFAULT_TEST_TIME } from '../fakes/fakeClock';
import { createRecordingModel } from '../fakes/recordingModel';
import { createScriptedModel } from '../fakes/scriptedModel';
import { setUpTestServer } from './setUpTestServer';

/** Starts a test server whose language model is scripted and recorded, and reset for each test. */
export async function setUpModelServer() {
  const model = createRecordingModel(createScriptedModel());
  const server = await setUpTestServer({ createProviders: () => ({ languageModel: model }) });
  beforeEach(() => {
    server.clock.setTime(DEFAULT_TEST_TIME);
    model.setScript('A scripted answer.');
    model.requests.length = 0;
  });

  async function createConsentingUser(profile?: Partial<ProfileInput>) {
    const user = await server.createUser(profile);
    await user.put('/coach/consent', { is_granted: true });
    return user;
  }

  return { server, model, createConsentingUser };
}
