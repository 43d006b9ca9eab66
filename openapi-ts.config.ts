import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './backend/openapi.json',
  output: 'frontend/src/types/generated',
  plugins: ['@hey-api/typescript'],
  logs: { level: 'silent', file: false },
});
