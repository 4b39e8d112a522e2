import { printToFileAsync } from 'expo-print';
import { createReportServices } from './createReportServices';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///a.pdf' })),
}));

test('the paper size replaces the default US Letter page', async () => {
  await createReportServices().printToPdf('<p>', { width: 595, height: 842 });
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>', width: 595, height: 842 }),
  );
});
