const MAX_TITLE_LENGTH = 80;

export const STARTER_QUESTIONS = [
  'What is a peptide?',
  'Why do people rotate injection sites?',
  'What does a reference range on a lab report mean?',
];

/** Puts `question` on one line and truncates it by code point, so that no emoji is split. */
export function createThreadTitle(question: string): string {
  const characters = Array.from(question.trim().replace(/\s+/g, ' '));
  if (characters.length <= MAX_TITLE_LENGTH) return characters.join('');
  return `${characters.slice(0, MAX_TITLE_LENGTH - 1).join('')}…`;
}

/** Builds a mailto URL (RFC 6068) whose body quotes `reply`. */
export function createReportUrl(supportEmail: string, reply: string): string {
  const subject = encodeURIComponent('Report of an assistant answer');
  const body = `What is wrong with this answer?\n\n\nThe answer:\n${reply}`;
  return `mailto:${supportEmail}?subject=${subject}&body=${encodeURIComponent(body.replace(/\r?\n/g, '\r\n'))}`;
}
