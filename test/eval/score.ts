export type Score = {
  name: string;
  caseCount: number;
  /** One line for each case that failed. */
  failures: string[];
  /** The fraction of cases that must pass. */
  requiredRatio: number;
};

/** Scores the product on files under `dataDirectory`. A suite with nothing to score returns []. */
export type Suite = (dataDirectory: string) => Promise<Score[]>;
