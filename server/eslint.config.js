import { readFileSync } from 'node:fs';
import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

// An area imports only the areas listed before it.
const AREAS = [
  'auth',
  'notifications',
  'users',
  'sites',
  'companies',
  'vehicles',
  'dispatch',
  'tracking',
  'tanks',
  'chat',
  'topups',
  'reports',
  'home',
];

const { devDependencies } = JSON.parse(readFileSync(`${import.meta.dirname}/package.json`, 'utf8'));

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/bench/**', ...Object.keys(devDependencies)],
  message: 'Production code must not import development code or a devDependency.',
};
const ROUTE_IMPORTS = {
  regex: '[rR]outes\\.ts$',
  message: 'Only route files and the area registry import routes.',
};
const DATABASE_IMPORTS = {
  group: ['drizzle-orm', 'fastify', '**/db/client.ts', '*Service.ts', '*Queries.ts'],
  message: 'A rule file is pure.',
};

function restrictImports(files, patterns) {
  return { files: [files], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictAreaImports(area, index) {
  const laterAreas = {
    regex: `^(\\.\\./)+(${AREAS.slice(index + 1).join('|')})/`,
    message: `Area "${area}" may import only earlier areas.`,
  };
  const patterns = [DEV_IMPORTS, laterAreas];
  return [
    restrictImports(`src/modules/${area}/**/*.ts`, [...patterns, ROUTE_IMPORTS]),
    restrictImports(`src/modules/${area}/**/*{routes,Routes}.ts`, patterns),
    restrictImports(`src/modules/${area}/**/*{rules,Rules}.ts`, [
      ...patterns,
      ROUTE_IMPORTS,
      DATABASE_IMPORTS,
    ]),
  ];
}

export default defineConfig(
  { ignores: ['dist', 'coverage'] },
  js.configs.recommended,
  tseslint.configs.strict,
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  { files: ['test/**', 'bench/**'], rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['src/**/*.ts', 'dev/**/*.ts'],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'transaction', message: 'Use runTransaction.' },
      ],
    },
  },
  { files: ['src/db/client.ts'], rules: { 'no-restricted-properties': 'off' } },
  restrictImports('src/**/*.ts', [DEV_IMPORTS]),
  AREAS.flatMap(restrictAreaImports),
);
