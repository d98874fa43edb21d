declare module '@nlpjs/neural' {
  type SparseVector = Record<string, number>;

  /** One rectified linear unit per output label, trained by stochastic gradient descent. */
  export class NeuralNetwork {
    constructor(settings: {
      iterations: number;
      learningRate: number;
      momentum: number;
      /** The slope of the activation function. */
      alpha: number;
    });
    train(corpus: { input: SparseVector; output: SparseVector }[]): void;
    /** Each call overwrites and returns the same object. */
    run(input: SparseVector): SparseVector;
  }
}
