import { format } from 'node:util';

const LEVELS = ['log', 'info', 'warn', 'error'] as const;
const messages: string[] = [];

// A test that expects output replaces the method with `jest.spyOn`.
beforeEach(() => {
  for (const level of LEVELS) {
    console[level] = (...values: unknown[]) =>
      void messages.push(`console.${level}: ${new Error(format(...values)).stack}`);
  }
});

function assertNoOutput(): void {
  if (messages.length > 0) throw new Error(messages.splice(0).join('\n\n'));
}

afterEach(assertNoOutput);
afterAll(assertNoOutput);
