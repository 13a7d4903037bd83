import { pino, type DestinationStream, type Logger } from 'pino';

/** Kind, code and place only: messages of database and mail errors quote people's data. */
function withoutMessages(error: unknown): unknown {
  if (!(error instanceof Error)) return undefined;
  const frames = error.stack?.replace(error.message, '').split('\n').slice(1);
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: frames?.map((frame) => frame.trim()),
    cause: withoutMessages(error.cause),
  };
}

export const createLog = (destination?: DestinationStream): Logger =>
  pino({ base: null, serializers: { err: withoutMessages } }, destination);
