import {sql, type SQL} from 'drizzle-orm';

// Stored vectors hold period numbers, so changing this requires a reindex.
// Shorter periods cost more index probes, longer ones more rows to sort.
const PERIOD_SECONDS = 180 * 24 * 60 * 60;

/** The number of the period that holds instant, counted from 1970. */
export function buildPeriodNumber(instant: SQL) {
  return sql`floor(extract(epoch from ${instant}) / ${PERIOD_SECONDS})::integer`;
}

/** No word contains "#", so a query cannot match this lexeme by accident. */
export function buildPeriodLexeme(periodNumber: SQL) {
  return sql`concat('#', ${periodNumber})`;
}
