import { render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import '../../i18n/index.ts';
import { IsAppCoveredContext } from '../app-lock/covered-context.ts';
import { AlertSheet } from './Sheet.tsx';

const ALERT = <AlertSheet title="¿Exportar con avisos?" onClose={jest.fn()} />;

test('an alert presents no view controller on iOS', () => {
  render(ALERT);

  expect(screen.getByText('¿Exportar con avisos?')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('an alert is not drawn while the app is locked', () => {
  render(<IsAppCoveredContext value={true}>{ALERT}</IsAppCoveredContext>);

  expect(screen.toJSON()).toBeNull();
});
