import { createLogger, format, transports } from 'winston';

/** One JSON line for each entry. Never give it a URL, a query or a body: they hold positions. */
export const createLog = ({ logLevel, logStream = process.stderr }) =>
  createLogger({
    level: logLevel,
    silent: logLevel === 'silent',
    format: format.combine(format.timestamp(), format.json()),
    transports: [new transports.Stream({ stream: logStream })],
  });
