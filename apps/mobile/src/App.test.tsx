import { render, screen } from '@testing-library/react-native';
import { App } from './App';

test('the app renders', () => {
  render(<App />);
  expect(screen.getByText('Direct Sales Manager')).toBeTruthy();
});
