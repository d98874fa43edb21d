import { expect, test } from 'vitest';

import { UPSTREAM_FAULTS } from '../cluster/upstreamProxy';
import { askCoach, listMessages } from '../support/coachClient';
import { createConsentingUser, setUpFaultScenario, startAnswerStream } from './faultScenario';

const scenario = await setUpFaultScenario();
const server = await scenario.startProcess({ COACH_MODEL_TIMEOUT_SECONDS: '4' });
const user = await createConsentingUser(server);

async function getAnswerAuthor() {
  return (await askCoach(user, 'What is a bond?')).message.author;
}

test.each(UPSTREAM_FAULTS)('answers with the built-in model until fault %s ends', async (fault) => {
  scenario.upstreams.model.startFault(fault);
  const authorDuringFault = await getAnswerAuthor();
  scenario.upstreams.model.endFault();

  expect(authorDuringFault).toBe('built_in');
  expect(await getAnswerAuthor()).toBe('language_model');
});

test('marks an answer failed when the model hangs after its first sentence', async () => {
  scenario.model.pauseAnswers();

  const { threadId, events } = await startAnswerStream(user);
  await events;

  expect((await listMessages(user, threadId)).at(-1).status).toBe('failed');
});
