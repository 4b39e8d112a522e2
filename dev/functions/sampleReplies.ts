import type { ScanMealResponse } from '../../functions/src/contract';

export const SAMPLE_ITEMS: ScanMealResponse['items'] = [
  { name: 'Grilled chicken (sample)', grams: 150, kcal: 248, p: 46.5, c: 0, f: 5.4 },
  { name: 'Brown rice (sample)', grams: 180, kcal: 221, p: 4.9, c: 46, f: 1.8 },
  { name: 'Broccoli (sample)', grams: 90, kcal: 32, p: 2.1, c: 6.5, f: 0.4 },
];

export const SAMPLE_ANSWER = `**This is a sample reply.** The development server has no model, so every question gets this text.

Peptides are short chains of amino acids, and the body uses many of them as signals:

- **Insulin** helps cells take up glucose.
- **GLP-1** is released after meals and affects appetite.

For anything about your own health, talk to a doctor or pharmacist.`;
