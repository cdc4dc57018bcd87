import { screen } from '@testing-library/react-native';
import { renderEditor } from '@test/editor';
import { pressControl, typeText } from '@test/interactions';

const SALAD = { id: 'salad', name: 'Green salad', quantityNeeded: 2 };
const PIE = { id: 'pie', name: 'Pie', quantityNeeded: 1 };

const renderPotluck = () => renderEditor({ potluck: true, dishes: [PIE, SALAD] });
const renderClaimedPotluck = () =>
  renderEditor({
    potluck: true,
    dishes: [SALAD],
    isSent: true,
    guests: [{ name: 'Ann', reply: { status: 'yes', partySize: 1, claims: [{ dishId: SALAD.id, quantity: 2 }] } }],
  });

describe('dishes', () => {
  it('adds a typed dish with its quantity', async () => {
    const { getLocalFields } = await renderPotluck();
    await pressControl('Add a dish');
    typeText('Dish', '  Iced   tea ');
    await pressControl('Increase quantity');
    await pressControl('Add dish');
    expect(getLocalFields()?.dishes.at(-1)).toMatchObject({ name: 'Iced tea', quantityNeeded: 2 });
  });

  it('adds a suggestion with one tap', async () => {
    const { getLocalFields } = await renderPotluck();
    await pressControl('Add a dish');
    await pressControl('Coleslaw');
    expect(getLocalFields()?.dishes.at(-1)?.name).toBe('Coleslaw');
  });

  it('refuses a dish that is already listed', async () => {
    await renderPotluck();
    await pressControl('Add a dish');
    typeText('Dish', 'PIE');
    await pressControl('Add dish');
    expect(screen.getByText('That dish is already on the list')).toBeOnTheScreen();
  });

  it('renames a dish', async () => {
    const { getLocalFields } = await renderPotluck();
    await pressControl('Edit Pie');
    typeText('Dish', 'Apple pie');
    await pressControl('Save');
    expect(getLocalFields()?.dishes[0]).toEqual({ ...PIE, name: 'Apple pie' });
  });

  it('restores a deleted dish to its position on Undo', async () => {
    const { getLocalFields } = await renderPotluck();
    await pressControl('Remove Pie');
    expect(getLocalFields()?.dishes).toEqual([SALAD]);
    await pressControl('Undo');
    expect(getLocalFields()?.dishes).toEqual([PIE, SALAD]);
  });
});

describe('a claimed dish', () => {
  it('cannot go below the claimed quantity', async () => {
    await renderClaimedPotluck();
    await pressControl(/^Edit Green salad/);
    expect(screen.getByRole('button', { name: 'Decrease quantity' })).toBeDisabled();
  });

  it('stays when its deletion is not confirmed', async () => {
    const { getLocalFields } = await renderClaimedPotluck();
    await pressControl('Remove Green salad');
    await pressControl('Keep it');
    expect(getLocalFields()?.dishes).toEqual([SALAD]);
  });
});
