import { spawnSync } from 'node:child_process';
import path from 'node:path';

interface LintMessage {
  line: number;
  ruleId: string;
  severity: number;
}

type Violation = [statement: string, ruleId: string];

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const ERROR_SEVERITY = 2;

const SHARED_VIOLATIONS: Violation[] = [
  ["import 'expo/fetch';", 'no-restricted-imports'],
  ["import '@/test/services/mocks/deviceState';", 'import/no-restricted-paths'],
  ["fetch('');", 'no-restricted-globals'],
  ["globalThis.fetch('');", 'no-restricted-globals'],
  ['new XMLHttpRequest();', 'no-restricted-globals'],
  ["new WebSocket('');", 'no-restricted-globals'],
  ["''.normalize('NFKC');", 'no-restricted-properties'],
  ["import '@/components/UpgradeScreen/UpgradeScreen';", 'import/no-restricted-paths'],
  ["console.log('');", 'no-console'],
];

/** Lints `sourceText` as if it were the file `filePath`. Nothing is written or executed. */
function lintText(sourceText: string, filePath: string): LintMessage[] {
  const args = ['node_modules/eslint/bin/eslint.js', '--stdin', '--stdin-filename', filePath, '--format', 'json'];
  const { stdout } = spawnSync(process.execPath, args, { cwd: PROJECT_DIRECTORY, input: sourceText, encoding: 'utf8' });
  return JSON.parse(stdout)[0].messages;
}

describe.each([
  ['domain/example.ts', '@/services/system'],
  ['redux/example.ts', '@/services/device/system'],
  ['components/SettingsScreen/Example.tsx', '@/modules/text-recognizer'],
])('in %s', (filePath, forbiddenModule) => {
  const violations: Violation[] = [
    [`import '${forbiddenModule}';`, 'import/no-restricted-paths'],
    ...SHARED_VIOLATIONS,
  ];
  const statements = violations.map(([statement]) => statement);
  let messages: LintMessage[];

  beforeAll(() => {
    messages = lintText(statements.join('\n'), filePath);
  });

  test.each(violations)('ESLint rejects %s', (statement, ruleId) => {
    const line = statements.indexOf(statement) + 1;

    expect(messages).toContainEqual(expect.objectContaining({ line, ruleId, severity: ERROR_SEVERITY }));
  });
});
