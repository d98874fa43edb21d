import * as z from 'zod';

import { MODEL_NAMES, type ModelName } from '../src/text/classifier/textClassifier';
import { createAmountRoleDataset } from './amountRoleDataset';
import type { Dataset } from './dataset';
import { createLessonDataset } from './lessonDataset';
import { createRouteDataset } from './routeDataset';
import { trainNetwork } from './trainNetwork';
import { writeModel } from './writeModel';

const DATASET_FACTORIES: Record<ModelName, () => Dataset> = {
  routes: createRouteDataset,
  lessons: createLessonDataset,
  'amount-roles': createAmountRoleDataset,
};

const requestedNames = z.array(z.enum(MODEL_NAMES)).parse(process.argv.slice(2));

for (const name of requestedNames.length > 0 ? requestedNames : MODEL_NAMES) {
  const { cases, settings } = DATASET_FACTORIES[name]();
  console.log(`Training ${name} on ${cases.length} cases`);
  const words = cases.flatMap((textCase) => textCase.words);
  writeModel(name, trainNetwork(cases, settings), words);
}
