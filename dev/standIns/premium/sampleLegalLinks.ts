export const SAMPLE_LEGAL_LINKS = {
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
};
