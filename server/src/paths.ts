import path from 'node:path';

// This module runs from src/ or, bundled, from dist/. Both are siblings of these directories.
export const CONTENT_DIRECTORY = path.join(import.meta.dirname, '../content');
export const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../migrations');
export const MODELS_DIRECTORY = path.join(import.meta.dirname, '../models');
