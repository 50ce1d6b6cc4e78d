import { fireEvent, render, screen } from '@testing-library/react-native';

import { List, type ListProps } from './List';
import { ListRow } from './ListRow';

function show(props: Partial<ListProps<string>>): void {
  render(
    <List
      items={undefined}
      keyOf={(name) => name}
      renderItem={(name) => <ListRow title={name} />}
      empty={{ title: 'No fruit yet' }}
      {...props}
    />,
  );
}

test('it is loading, not empty, until the first page comes', () => {
  show({});
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('No fruit yet')).toBeNull();
});

test('with no rows it shows its empty state', () => {
  show({ items: [] });
  expect(screen.getByText('No fruit yet')).toBeOnTheScreen();
});

test('rows stand under one header per section', () => {
  show({ items: ['Apple', 'Apricot', 'Banana'], sectionOf: (name) => name.charAt(0) });
  expect(screen.getAllByRole('heading')).toHaveLength(2);
  expect(screen.getByText('Banana')).toBeOnTheScreen();
});

describe('past the first screen', () => {
  const names = Array.from({ length: 13 }, (_, at) => `Fruit ${at + 1}`);
  const list = (items: string[], picked?: string, onPress = jest.fn()) => (
    <List
      items={items}
      keyOf={(name) => name}
      renderItem={(name) => <ListRow title={name} figure={name === picked ? 'Picked' : undefined} onPress={onPress} />}
    />
  );
  const titles = () => screen.getAllByText(/^Fruit/).map((title) => title.props.children);

  test('every row is there once, and follows as rows come and go', () => {
    render(list(names));
    expect(titles()).toEqual(names);
    screen.rerender(list(['Fruit 0', ...names.slice(0, -1)]));
    expect(titles().sort()).toEqual(['Fruit 0', ...names.slice(0, -1)].sort());
    screen.rerender(list(names.slice(-2)));
    expect(titles().sort()).toEqual(names.slice(-2));
  });

  test('a row shows its latest state and calls its latest handler', () => {
    const onPress = jest.fn();
    render(list(names));
    screen.rerender(list(names, 'Fruit 13', onPress));
    fireEvent.press(screen.getByRole('button', { name: 'Picked' }));
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

test('a list too short to scroll asks for its next page', () => {
  const onEndReached = jest.fn();
  show({ items: ['Apple'], onEndReached });
  expect(onEndReached).toHaveBeenCalled();
});
