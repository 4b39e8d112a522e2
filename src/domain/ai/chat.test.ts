import { createThreadTitle } from './chat';

test('a title is the question on one line', () => {
  expect(createThreadTitle(' What is\n\na peptide? ')).toBe('What is a peptide?');
});

test('a long title is truncated between code points', () => {
  expect(createThreadTitle('😀'.repeat(100))).toBe(`${'😀'.repeat(79)}…`);
});
