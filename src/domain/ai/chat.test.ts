import { createReportUrl, createThreadTitle } from './chat';

test('a title is the question on one line', () => {
  expect(createThreadTitle(' What is\n\na peptide? ')).toBe('What is a peptide?');
});

test('a long title is truncated between code points', () => {
  expect(createThreadTitle('😀'.repeat(100))).toBe(`${'😀'.repeat(79)}…`);
});

test('a reported reply cannot add a mailto header', () => {
  const { searchParams } = new URL(createReportUrl('support@example.com', 'a&bcc=b@example.com'));
  expect([...searchParams.keys()]).toEqual(['subject', 'body']);
});
