import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: './src/types/api',
  plugins: ['@hey-api/typescript'],
});
