import {render} from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import {NativePdfViewer} from './PdfViewer';

jest.mock('react-native-pdf', () => jest.fn(() => null));

test('the library gets an encoded file URL and trusts no certificate', () => {
  const onError = jest.fn();

  render(<NativePdfViewer filePath="/cache/NMM-1 Meera.pdf" onError={onError} />);

  expect(Pdf.mock.calls[0][0]).toStrictEqual({
    source: {uri: 'file:///cache/NMM-1%20Meera.pdf'},
    fitPolicy: 0,
    trustAllCerts: false,
    onError,
    style: {flex: 1, backgroundColor: '#F3F4F6'},
  });
});
