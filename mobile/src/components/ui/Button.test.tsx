import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button.tsx';

it.each([
  ['a double tap', { timestamp: 1000 }, { timestamp: 1200 }, 1],
  ['two slow taps', { timestamp: 2000 }, { timestamp: 2600 }, 2],
  ['two quick taps far apart', { timestamp: 4000 }, { timestamp: 4200, pageX: 300 }, 2],
  ['a double click', { detail: 1 }, { detail: 2 }, 1],
])('counts the presses of %s', (_, firstPress, secondPress, expectedCount) => {
  const onPress = jest.fn();
  render(<Button label="Guardar y seguir" onPress={onPress} />);

  for (const press of [firstPress, secondPress]) {
    fireEvent.press(screen.getByText('Guardar y seguir'), {
      nativeEvent: { pageX: 100, pageY: 700, ...press },
    });
  }

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
