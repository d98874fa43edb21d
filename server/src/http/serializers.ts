import * as z from 'zod';

type SerializerOptions = { schema: z.ZodType };
type Serializer = (reply: object) => string;

/** Validates a reply and drops undeclared fields. The type provider's own cannot be compiled. */
export function compileSerializer({ schema }: SerializerOptions): Serializer {
  const compiledSchema = z.compile(schema);
  return (reply) => JSON.stringify(compiledSchema.parse(reply));
}

/** Serializes each reply object once. Only for a route whose cached replies are never changed. */
export function compileCachingSerializer(options: SerializerOptions): Serializer {
  const serializeReply = compileSerializer(options);
  const jsonByReply = new WeakMap<object, string>();
  return (reply) => {
    const json = jsonByReply.get(reply) ?? serializeReply(reply);
    jsonByReply.set(reply, json);
    return json;
  };
}
