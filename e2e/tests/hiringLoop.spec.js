import { expect } from '@playwright/test';
import { test } from '../support/fixtures.js';
import { fillField, getVisibleText, pressButton, selectOption } from '../support/interactions.js';
import { signUpOwner, signUpProfessional } from '../support/onboarding.js';

test('a new owner hires a new professional', async ({ backend, openApp }) => {
  const ownerPage = await openApp();
  const professionalPage = await openApp();

  await test.step('the owner signs up and posts a job from one screen', async () => {
    await signUpOwner(ownerPage, backend, {
      businessName: 'Larimer Barbers',
      address: '2700 Larimer St, Denver, CO 80205',
    });
    await pressButton(ownerPage, 'New posting');
    await fillField(ownerPage, 'Title', 'Weekend barber');
    await selectOption(ownerPage, 'Barber');
    await selectOption(ownerPage, 'Part-time');
    await selectOption(ownerPage, '1–3 years');
    await pressButton(ownerPage, 'Publish');
    await expect(getVisibleText(ownerPage, '30 days left')).toBeVisible();
  });

  await test.step('the professional signs up and finds the job by distance', async () => {
    await signUpProfessional(professionalPage, backend, {
      displayName: 'Marcus Reed',
      location: 'Aurora, CO',
    });
    await expect(professionalPage.getByRole('button', { name: /Larimer Barbers/ })).toContainText('7 mi');
  });

  await test.step('the professional applies in three taps', async () => {
    await pressButton(professionalPage, /Larimer Barbers/);
    await pressButton(professionalPage, 'Apply');
    await pressButton(professionalPage, 'Submit application');
    await expect(getVisibleText(professionalPage, 'Submitted')).toBeVisible();
  });

  await test.step('opening the applicant shows Viewed to the professional', async () => {
    await pressButton(ownerPage, /^1 applicant/);
    await pressButton(ownerPage, /Marcus Reed/);
    await expect(getVisibleText(professionalPage, 'Viewed')).toBeVisible();
  });

  for (const statusLabel of ['Shortlisted', 'Offered']) {
    await test.step(`the professional sees ${statusLabel}`, async () => {
      await pressButton(ownerPage, 'Change status');
      await pressButton(ownerPage, new RegExp(`^${statusLabel}`));
      await expect(getVisibleText(professionalPage, statusLabel)).toBeVisible();
    });
  }

  await test.step('the professional sees Hired', async () => {
    await pressButton(ownerPage, 'Change status');
    await pressButton(ownerPage, /^Hired/);
    await pressButton(ownerPage, 'Mark as hired');
    await expect(getVisibleText(professionalPage, 'Hired')).toBeVisible();
  });
});
