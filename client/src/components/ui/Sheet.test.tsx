import { act, render, screen, userEvent } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { ActionSheet } from './ActionSheet';
import { ConfirmSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';

function NoteSheet({ hasUnsavedChanges = false }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <Sheet title="Note" isOpen={isOpen} onClose={() => setIsOpen(false)} hasUnsavedChanges={hasUnsavedChanges} />
      <ConfirmSheet />
    </>
  );
}

function GuestMenu({ onDelete }: { onDelete: () => void }) {
  const [isOpen, setIsOpen] = useState(true);
  const actions = [{ label: 'Delete', icon: Trash, onPress: onDelete }];
  return <ActionSheet title="Ann" isOpen={isOpen} onClose={() => setIsOpen(false)} actions={actions} />;
}

async function pressButton(name: string) {
  await userEvent.press(screen.getByRole('button', { name }));
}

test('the hardware back button closes the sheet and not the screen', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  render(<NoteSheet />);
  const [, handleBackPress] = addEventListener.mock.lastCall!;

  const isHandled = await act(async () => handleBackPress({} as never));

  expect(isHandled).toBe(true);
  expect(screen.queryByRole('heading', { name: 'Note' })).toBeNull();
});

test('a sheet with unsaved changes stays open when the user keeps editing', async () => {
  render(<NoteSheet hasUnsavedChanges />);

  await pressButton('Dismiss');
  await pressButton('Keep editing');

  expect(screen.getByRole('heading', { name: 'Note' })).toBeOnTheScreen();
});

test('a sheet with unsaved changes closes when the user discards them', async () => {
  render(<NoteSheet hasUnsavedChanges />);

  await pressButton('Dismiss');
  await pressButton('Discard');

  expect(screen.queryByRole('heading', { name: 'Note' })).toBeNull();
});

test('a menu action runs once, after the menu has closed', async () => {
  const onDelete = jest.fn(() => screen.queryByRole('heading', { name: 'Ann' }));
  render(<GuestMenu onDelete={onDelete} />);

  await pressButton('Delete');

  expect(onDelete).toHaveBeenCalledTimes(1);
  expect(onDelete).toHaveReturnedWith(null);
});
