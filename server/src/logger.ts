import { pino, type DestinationStream, type Logger } from 'pino';

// pino's default serializer copies every property, and Sequelize errors hold bound parameter values.
function serializeError(error: Error): object {
  return { type: error.name, message: error.message, stack: error.stack };
}

export const errorSerializers = { err: serializeError };

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: errorSerializers }, destination);
}
