import { readFileSync } from 'node:fs';
import { PRIVACY_SECTIONS, PRIVACY_SUMMARY } from './privacyFacts';

const privacyPage = readFileSync('docs/privacy.md', 'utf8');

test('docs/privacy.md states the summary that the app shows', () => {
  expect(privacyPage).toContain(PRIVACY_SUMMARY);
});

test('docs/privacy.md lists exactly the facts that the app shows', () => {
  const expectedLines = PRIVACY_SECTIONS.flatMap(({ facts }) =>
    facts.map(({ title, text }) => `- **${title}.** ${text}`),
  );
  expect(privacyPage.match(/^- \*\*.*$/gm)).toEqual(expectedLines);
});
