import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './src/persistence/schema/index.ts',
  out: './src/persistence/migrations',
});
