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

test('a failure offers to try again', () => {
  const onRetry = jest.fn();
  show({ error: 'No answer', onRetry });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('rows stay through a failure, under one header per section', () => {
  show({ items: ['Apple', 'Apricot', 'Banana'], sectionOf: (name) => name.charAt(0), error: 'No answer' });
  expect(screen.getAllByRole('heading')).toHaveLength(2);
  expect(screen.getByText('Banana')).toBeOnTheScreen();
  expect(screen.queryByText('No answer')).toBeNull();
});
