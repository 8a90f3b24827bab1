import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { List } from './List';
import { Text } from './Text';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 100 } } };

function createList(names: string[]) {
  return <List data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

test('a late layout event of a removed row is ignored', () => {
  render(createList(['first', 'second']));
  const secondCell = screen.UNSAFE_getAllByType(View).find(({ props }) => props.index === 1);
  const { onLayout } = secondCell.props;

  screen.rerender(createList(['first']));

  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});
