// Babel inlines the value; metro.config.cjs validates it for release builds.
declare const process: {env: {HALQA_API_URL?: string}};

const DEFAULT_API_URL = 'http://localhost:4000';

export const apiUrl = (process.env.HALQA_API_URL || DEFAULT_API_URL).replace(
  /\/$/,
  '',
);
