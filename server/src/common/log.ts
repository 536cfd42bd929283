import { pino } from 'pino';

/**
 * JSON lines on standard error. Log ids, never names or notes. An error keeps only the fields
 * below, because a database error's other fields can quote the row that it refused.
 */
export const log = pino(
  {
    level: process.env.LOG_LEVEL ?? 'info',
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: level => ({ level }) },
    serializers: {
      err: (error: Error & { code?: string }) => ({ code: error.code, stack: error.stack }),
    },
  },
  pino.destination({ dest: 2, sync: true }),
);
