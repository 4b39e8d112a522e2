export const DISCLAIMER =
  'Ampoule is a personal journal. It gives no medical advice, diagnosis or treatment. ' +
  'Talk to a qualified professional before you start, stop or change anything you take.';

export const SHORT_DISCLAIMER = 'Not medical advice: talk to a qualified professional.';
