import { render, screen, userEvent } from '@testing-library/react-native';

import { TextField } from './TextField';

test('text over maxLength is kept and reported', () => {
  render(<TextField label="Note" value="abcdef" maxLength={4} />);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('abcdef');
  expect(screen.getByLabelText('Note')).not.toHaveProp('maxLength');
  expect(screen.getByRole('alert')).toHaveTextContent('Shorten this by 2 characters');
});

test('Show password reveals the text', async () => {
  render(<TextField label="Password" value="paper lanterns" isPassword />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
