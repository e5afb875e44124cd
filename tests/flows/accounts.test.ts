import { failWith, succeed } from '@core/result';
import type { Profile } from '@domain/auth/profile-service';
import { waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { getAdmin } from '../support/backend/admin';
import { createWrongCode, receiveSignInCode } from '../support/backend/inbox';
import { createTestUser } from '../support/backend/test-users';
import { createUniqueEmailAddress, createUniquePhoneNumber } from '../support/backend/unique-addresses';
import { launchPhone, type LaunchOptions } from '../support/phone/phone';
import { openSignIn, requestCodeOnScreen, signInOnScreen, signOutOnScreen } from '../support/steps/account-steps';

async function launchAtSignIn(options?: LaunchOptions) {
  const phone = await launchPhone(options);
  await openSignIn(phone);
  return phone;
}

/** Enters the correct code. Its verification starts when the test calls `resumeVerification`. */
async function launchWithPendingVerification() {
  const { address } = await createTestUser({ displayName: 'Елица' });
  let resumeVerification = () => {};
  const resumption = new Promise<void>((resolve) => (resumeVerification = resolve));
  const phone = await launchAtSignIn({
    overrideAdapters: ({ authService }) => ({
      authService: {
        ...authService,
        verifyCode: (_, code) => resumption.then(() => authService.verifyCode(address, code)),
      },
    }),
  });
  const code = await requestCodeOnScreen(phone, address);
  await phone.fill('Код за вход', code);
  return { phone, code, resumeVerification };
}

describe('signing in', () => {
  it('leads a new user from onboarding through the e-mailed code and the name step to Home', async () => {
    const phone = await launchPhone({ isFreshInstall: true });
    await phone.press('Пропусни');

    await signInOnScreen(phone, createUniqueEmailAddress());
    await phone.fill('Име', 'Мира');
    await phone.press('Готово');

    expect(await phone.findByText('Какво ти се хапва?')).toBeOnTheScreen();
  });

  it('opens Home after a restart on the name step of onboarding', async () => {
    const phone = await launchPhone({ isFreshInstall: true });
    await phone.press('Пропусни');
    await signInOnScreen(phone, createUniqueEmailAddress());
    await phone.findByLabelText('Име');

    await phone.restart({ isFreshInstall: true });

    expect(await phone.findByText('Какво ти се хапва?')).toBeOnTheScreen();
  });

  it('opens the account of a phone number typed in national form', async () => {
    const { address } = await createTestUser({ address: createUniquePhoneNumber(), displayName: 'Боян' });
    const phone = await launchAtSignIn();

    await phone.fill('Код за вход', await requestCodeOnScreen(phone, address, address.replace('+359', '0 ')));

    expect(await phone.findByText('Боян')).toBeOnTheScreen();
  });

  it('accepts the code pasted with a space', async () => {
    const { address } = await createTestUser();
    const phone = await launchAtSignIn();
    const code = await requestCodeOnScreen(phone, address);

    await phone.fill('Код за вход', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await phone.findByText(address)).toBeOnTheScreen();
  });

  it('says that a landline cannot receive the code', async () => {
    const phone = await launchAtSignIn();

    await phone.fill('Имейл или мобилен номер', '02 981 2345');
    await phone.press('Изпрати ми код');

    expect(await phone.findByRole('alert')).toHaveTextContent(/стационарен номер/);
  });

  it('says for how long the fifth wrong code locks the address', async () => {
    const phone = await launchAtSignIn();
    await phone.fill('Код за вход', createWrongCode(await requestCodeOnScreen(phone, createUniqueEmailAddress())));

    for (let attemptCount = 1; attemptCount < 5; attemptCount += 1) await phone.press('Потвърди');

    expect(await phone.findByText(/заключен.*след 15 минути/)).toBeOnTheScreen();
  });

  it('offers Retry when the function is unreachable, and sends the code on it', async () => {
    const address = createUniqueEmailAddress();
    const phone = await launchAtSignIn();
    phone.setNetwork('offline');
    await phone.fill('Имейл или мобилен номер', address);
    await phone.press('Изпрати ми код');

    phone.setNetwork('online');
    await phone.press('Опитай пак');

    expect(await receiveSignInCode(address)).toMatch(/^\d{6}$/);
  });

  it('offers Retry when the function is slow', async () => {
    const phone = await launchAtSignIn({ requestTimeoutMs: 100 });
    phone.setNetwork('silent');

    await phone.fill('Имейл или мобилен номер', createUniqueEmailAddress());
    await phone.press('Изпрати ми код');

    expect(await phone.findByRole('button', { name: 'Опитай пак' })).toBeOnTheScreen();
  });

  it('accepts the delivered code after a return to the address step', async () => {
    const { address } = await createTestUser({ displayName: 'Елица' });
    const phone = await launchAtSignIn({
      overrideAdapters: ({ authService }) => ({
        authService: {
          ...authService,
          // The refusal is fixed, because the server's resend interval runs on its own clock.
          requestCode: jest
            .fn()
            .mockImplementationOnce(authService.requestCode)
            .mockResolvedValue(failWith('rate_limited', { retryAfterSeconds: 20 })),
        },
      }),
    });
    const code = await requestCodeOnScreen(phone, address);
    await phone.findByLabelText('Код за вход');

    await phone.press('Назад');
    await phone.press('Изпрати ми код');
    await phone.fill('Код за вход', code);

    expect(await phone.findByText('Елица')).toBeOnTheScreen();
  });

  it('closes the keyboard before the code step opens its own', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    const phone = await launchAtSignIn();
    await phone.fill('Имейл или мобилен номер', createUniqueEmailAddress());

    await phone.press('Изпрати ми код');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('keeps the submitted code in the field while it is being verified', async () => {
    const { phone, code } = await launchWithPendingVerification();

    await phone.fill('Код за вход', createWrongCode(code));

    expect(phone.getByLabelText('Код за вход')).toHaveDisplayValue(code);
  });

  it('finishes when the verification succeeds after Back was pressed', async () => {
    const { phone, resumeVerification } = await launchWithPendingVerification();
    await phone.press('Назад');

    resumeVerification();

    expect(await phone.findByText('Елица')).toBeOnTheScreen();
  });

  it('requests a new code after the countdown', async () => {
    // The server's resend interval runs on its own clock.
    const requestCode = jest.fn(async () => succeed({ resendAfterSeconds: 30 }));
    const phone = await launchAtSignIn({
      overrideAdapters: ({ authService }) => ({ authService: { ...authService, requestCode } }),
    });
    await phone.fill('Имейл или мобилен номер', 'mira@example.test');
    await phone.press('Изпрати ми код');
    await phone.findByText(/Нов код след \d+ сек/);

    phone.clock.advanceTime(30_000);
    await phone.press('Изпрати нов код');

    await phone.findByText('Изпратихме нов код');
    expect(requestCode.mock.calls).toEqual([['mira@example.test'], ['mira@example.test']]);
  });

  it('lets the owner of an unexpected new profile sign in another way', async () => {
    const { address } = await createTestUser({ displayName: 'Елица' });
    const phone = await launchAtSignIn();
    await signInOnScreen(phone, createUniquePhoneNumber());
    await phone.findByText(/Това е нов профил/);

    await phone.press('Имаш профил? Влез по друг начин');
    await signInOnScreen(phone, address);

    expect(await phone.findByText('Елица')).toBeOnTheScreen();
  });

  it('deletes the new account that its owner leaves for another way to sign in', async () => {
    const phoneNumber = createUniquePhoneNumber();
    const phone = await launchAtSignIn();
    await signInOnScreen(phone, phoneNumber);

    await phone.press('Имаш профил? Влез по друг начин');

    await phone.findByLabelText('Имейл или мобилен номер');
    expect((await getAdmin().auth.getUsers([{ phoneNumber }])).users).toEqual([]);
  });

  it('registers the phone for notifications', async () => {
    const phone = await launchPhone({ user: await createTestUser() });

    await waitFor(() => expect(phone.notifier.registrationCount).toBe(1));
  });
});

describe('Profile', () => {
  async function submitDisplayName(displayName: string) {
    const phone = await launchPhone({ user: await createTestUser() });
    await phone.openTab('Профил');
    await phone.press('Промени името');
    await phone.fill('Име', displayName);
    await phone.press('Запази');
    return phone;
  }

  it('saves a display name without its surplus spaces', async () => {
    const phone = await submitDisplayName('  Баба   Радост ');

    expect(await phone.findByText('Баба Радост', { normalizer: (text) => text })).toBeOnTheScreen();
  });

  it('keeps an unsaved name when its sheet is closed and opened again', async () => {
    const phone = await submitDisplayName('М');

    await phone.press('Затвори');
    await phone.press('Промени името');

    expect(phone.getByLabelText('Име')).toHaveDisplayValue('М');
  });

  it.each(['М', 'М'.repeat(31)])('refuses the name "%s" and keeps it in the field', async (displayName) => {
    const phone = await submitDisplayName(displayName);

    expect(phone.getByRole('alert')).toHaveTextContent('Името трябва да е от 2 до 30 знака.');
    expect(phone.getByLabelText('Име')).toHaveDisplayValue(displayName);
  });
});

describe('the user scope', () => {
  it.each(['offline', 'silent'] as const)('is open at once after a launch on a network that is %s', async (mode) => {
    const phone = await launchPhone({ user: await createTestUser({ displayName: 'Елица' }) });
    await phone.openTab('Профил');
    await phone.findByText('Елица');
    phone.setNetwork(mode);

    await phone.restart();

    expect(await phone.findByText('Какво ти се хапва?')).toBeOnTheScreen();
    await phone.openTab('Профил');
    expect(await phone.findByText('Елица')).toBeOnTheScreen();
  });

  it('stays closed after a sign-out and a restart', async () => {
    const phone = await launchPhone({ user: await createTestUser() });
    await signOutOnScreen(phone);

    await phone.restart();
    await phone.openTab('Профил');

    expect(await phone.findByRole('button', { name: 'Влез' })).toBeOnTheScreen();
  });

  it("neither shows nor stores A's reply that arrives after B has signed in", async () => {
    const profileListeners: ((profile: Profile) => void)[] = [];
    const phone = await launchPhone({
      user: await createTestUser(),
      overrideAdapters: ({ profileService }) => ({
        profileService: {
          ...profileService,
          subscribe: (userId, listener) => {
            profileListeners.push(listener);
            return profileService.subscribe(userId, listener);
          },
        },
      }),
    });
    await waitFor(() => expect(profileListeners).toHaveLength(1));
    await signOutOnScreen(phone);
    await phone.press('Влез');
    await signInOnScreen(phone, (await createTestUser({ displayName: 'Боян' })).address);
    await phone.findByText('Боян');

    profileListeners[0]?.({ displayName: 'Закъснял отговор', isModerator: false, isSuspended: false });

    await phone.press('Промени името');
    expect(phone.getByLabelText('Име')).toHaveDisplayValue('Боян');
    expect([...phone.storage.values.values()].join()).not.toContain('Закъснял отговор');
  });
});
