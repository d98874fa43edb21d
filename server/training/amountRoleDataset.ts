import * as z from 'zod';

import {
  extractAmountFeatures,
  PREDICTED_ROLES,
} from '../src/features/coach/tools/planning/mentions/amountRoleModel';
import { findFigures } from '../src/features/coach/understanding/parsing/figures';
import { readLabelledLines } from '../src/text/contentFiles';
import type { Dataset } from './dataset';

export function createAmountRoleDataset(): Dataset {
  const lines = readLabelledLines('coach/amount-roles.txt', z.enum(PREDICTED_ROLES));
  return {
    cases: lines.flatMap(({ text, label }) =>
      findFigures(text)
        .filter(({ kind }) => kind === 'amount')
        .map((amount) => ({
          words: [],
          features: extractAmountFeatures(amount),
          labels: { role: label },
          weight: 1,
        })),
    ),
    settings: {
      hiddenSize: 48,
      epochCount: 25,
      learningRates: { embeddings: 1, outputs: 0.03 },
      featureDropoutRate: 0.25,
      hiddenDropoutRate: 0,
      minPairCount: 2,
    },
  };
}
