import { fillCredentials } from '../support/account';
import { createEmailAddress } from '../support/api';
import { answerComposer, pressButton } from '../support/device';
import { getField } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { chooseAnswer, sendReply } from '../support/guestPage';
import { addPersonByHand } from '../support/guests';

test('a new host sends an invitation and sees the headcount rise with the reply', async ({
  openDevice,
  openGuestLink,
}) => {
  const page = await openDevice({ contextOptions: { reducedMotion: 'reduce' } });

  await test.step('choose a design', async () => {
    await pressButton(page, 'Browse designs');
    await page.getByRole('button', { name: 'Backyard barbecue' }).last().click();
    await pressButton(page, 'Use this design');
  });

  await test.step('enter the details and the guests', async () => {
    await getField(page, 'Title').fill('Ribs on the roof');
    await pressButton(page, /^Next Saturday/);
    await getField(page, 'Place').fill('48 Alder Lane');
    await page.getByRole('button', { name: 'Guests', exact: true }).last().click();
    await addPersonByHand(page, { name: 'Ann Lee', phone: '(202) 555-0114' });
    await pressButton(page, 'Send');
  });

  await test.step('sign up on the way to sending', async () => {
    await pressButton(page, 'Create an account');
    await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
    await fillCredentials(page, { email: createEmailAddress(), password: 'correct horse battery' });
    await pressButton(page, 'Create account');
  });

  const guestUrl = await test.step('send the text', async () => {
    await pressButton(page, 'Text Ann');
    const { body } = await answerComposer(page);
    await pressButton(page, 'See replies');
    return body.split('\n').at(-1)!;
  });

  await test.step('reply as the guest', async () => {
    const guestPage = await openGuestLink(guestUrl, { reducedMotion: 'reduce' });
    await expect(guestPage.getByRole('region', { name: 'Details' })).toContainText('48 Alder Lane');
    await chooseAnswer(guestPage, 'Yes');
    await guestPage.getByRole('spinbutton', { name: 'Party size' }).fill('3');
    await guestPage.getByRole('textbox', { name: 'Name of guest 1' }).fill('Mia');
    await sendReply(guestPage);
  });

  await expect(page.getByRole('heading', { name: '3 coming' })).toBeVisible();
  await expect(page.getByText(/Mia/)).toBeVisible();
});
