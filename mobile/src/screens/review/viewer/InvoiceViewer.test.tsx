import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import '../../../i18n/index.ts';
import { InvoiceViewer } from './InvoiceViewer.tsx';

const PAGES = [
  { uri: 'file:///page-1.jpg', rotation: 0 },
  { uri: 'file:///page-2.jpg', rotation: 90 },
];

function renderViewer(highlightedBox) {
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(1600, 800));
  render(
    <InvoiceViewer
      pages={PAGES}
      highlightedBox={highlightedBox}
      initialBox={null}
      isCompact={false}
    />,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 300, height: 900 } } });
}

const SECOND_PAGE_BOX = { page: 1, x: 0.5, y: 0.25, width: 0.2, height: 0.05 };

test('turns to the page of the highlighted box', () => {
  renderViewer(SECOND_PAGE_BOX);
  expect(screen.getByText('2 de 2')).toBeOnTheScreen();
});

test('positions the highlight on the upright page of a sideways photo', () => {
  renderViewer(SECOND_PAGE_BOX);
  // The upright page is 300 × 600, and the highlight has a padding of 2.
  expect(screen.getByLabelText('Lugar de donde se leyó el dato')).toHaveStyle({
    left: 148,
    top: 148,
    width: 64,
    height: 34,
  });
});
