export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  text: string;
  jpegBase64?: string;
}

export interface ModelRequest {
  messages: ModelMessage[];
  maxTokens: number;
  /** Asks for JSON that matches `schema`. The caller still validates the reply. */
  jsonSchema?: { name: string; schema: object };
}

export interface ChatModel {
  /** Resolves to the text of a complete reply, or rejects with a `model-` error reason. */
  completeChat(request: ModelRequest): Promise<string>;
}
