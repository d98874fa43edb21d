/** A network with one hidden layer of rectified linear units and a softmax for each output. */
export type Network<OutputName extends string> = {
  indexByFeature: Map<string, number>;
  /** By feature index. A rare feature says more about a text, so it gets a larger scale. */
  featureScales: Float32Array;
  hiddenSize: number;
  /** One row of `hiddenSize` weights for each feature, in units of `embeddingUnit`. */
  embeddings: Float32Array | Int8Array;
  embeddingUnit: number;
  outputs: Record<OutputName, OutputLayer>;
};

/** `weights` has one row of `hiddenSize` values for each label. */
export type OutputLayer = { labels: string[]; weights: Float32Array };

/** The value of each feature that a text has. */
export type Features = ReadonlyMap<string, number>;

export type Input = { featureIndex: number; value: number };

/** Gives every feature of a group its value. A later group overrides an earlier one. */
export function createFeatures(groups: [features: string[], value: number][]): Features {
  return new Map(groups.flatMap(([features, value]) => features.map((name) => [name, value])));
}

/** Drops unknown features and scales the rest to a vector of length 1. */
export function encodeFeatures(
  features: Features,
  { indexByFeature, featureScales }: Network<string>,
): Input[] {
  const inputs = [...features].flatMap(([feature, value]) => {
    const featureIndex = indexByFeature.get(feature);
    if (featureIndex === undefined) return [];
    return { featureIndex, value: value * (featureScales[featureIndex] ?? 0) };
  });
  const length = Math.hypot(...inputs.map(({ value }) => value));
  return inputs.map(({ featureIndex, value }) => ({ featureIndex, value: value / length }));
}

export function computeActivations(
  inputs: Input[],
  { hiddenSize, embeddings, embeddingUnit }: Network<string>,
): Float32Array {
  const sums = new Float32Array(hiddenSize);
  for (const { featureIndex, value } of inputs) {
    addScaled(sums, getRow(embeddings, featureIndex, hiddenSize), value * embeddingUnit);
  }
  return sums.map((sum) => Math.max(0, sum));
}

/** A label's probability is its share of the odds of all the layer's labels. */
export function computeOdds(
  activations: Float32Array,
  { weights }: OutputLayer,
  labelIndex: number,
): number {
  const rowStart = labelIndex * activations.length;
  let logit = 0;
  for (let unit = 0; unit < activations.length; unit += 1) {
    logit += (activations[unit] ?? 0) * (weights[rowStart + unit] ?? 0);
  }
  return Math.exp(logit);
}

/** The row shares the memory of `matrix`. */
export function getRow(
  matrix: Float32Array | Int8Array,
  rowIndex: number,
  rowLength: number,
): Float32Array | Int8Array {
  return matrix.subarray(rowIndex * rowLength, (rowIndex + 1) * rowLength);
}

export function addScaled(
  target: Float32Array | Int8Array,
  source: Float32Array | Int8Array,
  scale: number,
): void {
  for (let index = 0; index < target.length; index += 1) {
    target[index] = (target[index] ?? 0) + scale * (source[index] ?? 0);
  }
}
