import type { Account } from './create-account';

/** The seeded accounts. They sign in like any other: the code arrives in the local inbox. */
export const TEST_LOGINS = {
  mira: { userId: 'seed-mira', address: 'mira@example.test', displayName: 'Мира', isModerator: false },
  georgi: { userId: 'seed-georgi', address: 'georgi@example.test', displayName: 'Георги', isModerator: false },
  elitsa: { userId: 'seed-elitsa', address: 'elitsa@example.test', displayName: 'Елица Колева', isModerator: false },
  nikola: { userId: 'seed-nikola', address: 'nikola@example.test', displayName: 'Никола', isModerator: false },
  radost: { userId: 'seed-radost', address: 'radost@example.test', displayName: 'Баба Радост', isModerator: false },
  boyan: { userId: 'seed-boyan', address: '+359888000111', displayName: 'Боян', isModerator: false },
  moderator: {
    userId: 'seed-moderator',
    address: 'moderator@example.test',
    displayName: 'Десислава',
    isModerator: true,
  },
} as const satisfies Record<string, Account>;
