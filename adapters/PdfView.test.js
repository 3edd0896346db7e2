import { fireEvent, render, screen } from '@testing-library/react-native';

import PdfView from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

function renderPdf(props) {
  render(<PdfView uri="file:///statement.pdf" {...props} />);
  return screen.root;
}

test('opens the local file', () => {
  expect(renderPdf()).toHaveProp('source', { uri: 'file:///statement.pdf' });
});

test('onLoad gets only the page count', () => {
  const onLoad = jest.fn();

  fireEvent(renderPdf({ onLoad }), 'loadComplete', 3, '/statement.pdf', {
    width: 595,
    height: 842,
  });

  expect(onLoad.mock.calls).toEqual([[3]]);
});

test('onPageChange gets only the page number', () => {
  const onPageChange = jest.fn();

  fireEvent(renderPdf({ onPageChange }), 'pageChanged', 2, 3);

  expect(onPageChange.mock.calls).toEqual([[2]]);
});
