import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const FIREBASE = {
  regex: '^@?firebase($|[/-])',
  message: 'Only app/src/data, app/src/config and functions/ call Firebase.',
};
const REACT_AND_IO = {
  regex: '^(node:|react|expo)',
  message: 'core/ has no React and no I/O.',
};
const ICON_BARREL = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message: 'Import each icon by its own path; the barrel bundles every icon.',
};
const RELATIVE_WORKSPACE_PATH = {
  regex: '^(\\.\\./)+((core|viewer|app|media|functions)/(src|dist|build)|dev|test|bench)(/|$)',
  message: 'Import another workspace by its package name. Only tests and benchmarks import dev/ and test/.',
};

/** Restricts `files` to the `@tactus/*` specifiers that match `allowed`, and forbids `forbidden`. */
function restrictImports(files, { allowed = [], forbidden = [] }) {
  const otherWorkspaces = {
    regex: `^@tactus/(?!(${allowed.join('|')})$)`,
    message: `This directory may import only these workspaces: ${allowed.join(', ') || 'none'}.`,
  };
  const patterns = [otherWorkspaces, RELATIVE_WORKSPACE_PATH, ICON_BARREL, ...forbidden];
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const APP_IMPORTS = ['core', 'viewer/protocol', 'viewer/viewer.html'];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/.data/', 'test-results/', 'playwright-report/']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // These rules parse every imported package to repeat checks that TypeScript makes.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/ban-ts-comment': 'error', '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    // Playwright reads a fixture's dependencies from its first parameter, even when there are none.
    files: ['test/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  restrictImports(['core/**'], { forbidden: [FIREBASE, REACT_AND_IO] }),
  restrictImports(['viewer/**'], { allowed: ['core'], forbidden: [FIREBASE] }),
  restrictImports(['functions/**'], { allowed: ['core'] }),
  restrictImports(['media/**'], {
    allowed: ['core', 'app/.*'],
    forbidden: [
      FIREBASE,
      { regex: '^@tactus/app', allowTypeImports: true, message: 'media/ imports only types from the app.' },
    ],
  }),
  restrictImports(['app/src/**', 'app/build/**'], { allowed: APP_IMPORTS, forbidden: [FIREBASE] }),
  restrictImports(['app/src/{data,config}/**', 'app/src/platform/authPersistence.ts'], {
    allowed: APP_IMPORTS,
  }),
  restrictImports(['app/index.ts'], { allowed: [...APP_IMPORTS, 'media'], forbidden: [FIREBASE] }),
]);
