import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { RawTextGuard } from '../RawTextGuard';

function Counter({ count }) {
  return <View>{count && <Text>{count}</Text>}</View>;
}

it('fails an update that renders a zero outside Text', () => {
  render(<Counter count={1} />, { wrapper: RawTextGuard });

  expect(() => screen.rerender(<Counter count={0} />)).toThrow('"0" is a child of View');
});
