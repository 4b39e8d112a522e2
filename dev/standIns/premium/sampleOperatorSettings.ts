export const SAMPLE_OPERATOR_SETTINGS = {
  legalLinks: { termsUrl: 'https://example.com/terms', privacyUrl: 'https://example.com/privacy' },
  supportEmail: 'support@example.com',
};
