import type {MigrationManifest} from 'redux-persist';

/** Raise this with each change to a stored shape, and add its migration below. */
export const STATE_VERSION = 1;

/** Keyed by the version that each migration produces. Version 1 is the first. */
export const stateMigrations: MigrationManifest = {};
