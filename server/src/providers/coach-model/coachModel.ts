/** What one of the coach's tools computed. */
export type ToolOutput = {
  /** A complete answer in Markdown. */
  text: string;
  figures: { subject: string; label: string; unit: string; value: number }[];
};

export type ModelTool = {
  name: string;
  description: string;
  /** A JSON Schema of the arguments. */
  parameters: object;
  /** Validates `toolArguments`; a refusal is an output too, so that the model can correct itself. */
  run: (toolArguments: unknown) => Promise<ToolOutput>;
};

export type Exchange = { question: string; answer: string };

export type CoachModelRequest = {
  systemPrompt: string;
  /** Oldest first. */
  history: Exchange[];
  question: string;
  /** The caller's profile, situation and holdings; null when "Use my portfolio" is off. */
  investorSummary: ToolOutput | null;
  /** One for each question that the message holds. */
  toolOutputs: ToolOutput[];
  tools: ModelTool[];
  signal: AbortSignal;
};

/** Words an answer. Every figure and suggestion in it comes from the tools. */
export type CoachModel = {
  /** Who receives the request, as the consent sheet names them. */
  providerName: string;
  /** Yields Markdown in fragments, and throws if the answer cannot be completed. */
  streamAnswer: (request: CoachModelRequest) => AsyncIterable<string>;
};
