import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { pdf } from '../../services/device/pdf';

jest.mock('react-native-pdf', () => jest.fn(() => null));

function renderLibraryProps(props) {
  render(<pdf.PdfView uri="https://example.org/issue.pdf" {...props} />);
  return Pdf.mock.lastCall[0];
}

describe('the PDF adapter', () => {
  it('loads its URI with TLS certificate checks on', () => {
    expect(renderLibraryProps()).toMatchObject({
      source: { uri: 'https://example.org/issue.pdf' },
      trustAllCerts: false,
    });
  });

  it('reports the page on load and on each change', () => {
    const onPageChange = jest.fn();
    const libraryProps = renderLibraryProps({ onPageChange });

    libraryProps.onLoadComplete(8, '/cache/issue.pdf');
    libraryProps.onPageChanged(3, 8);

    expect(onPageChange.mock.calls).toEqual([
      [{ pageNumber: 1, pageCount: 8 }],
      [{ pageNumber: 3, pageCount: 8 }],
    ]);
  });
});
