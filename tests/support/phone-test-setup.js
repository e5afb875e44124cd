const { configure } = require('@testing-library/react-native');
const { format } = require('node:util');

configure({ asyncUtilTimeout: 30_000 });

const EXPECTED_LIBRARY_MESSAGES = [
  // react-native-modal and react-native-deck-swiper still use it.
  /InteractionManager has been deprecated/,
  // Firestore logs every lost connection and refused write, which tests cause on purpose.
  /@firebase\/firestore:.*(GrpcConnection|Could not reach)/s,
];

const unexpectedMessages = [];

for (const method of ['error', 'warn']) {
  console[method] = (...values) => {
    const message = format(...values);
    if (!EXPECTED_LIBRARY_MESSAGES.some((pattern) => pattern.test(message))) unexpectedMessages.push(message);
  };
}

afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) throw new Error(`The test logged errors or warnings:\n${messages.join('\n')}`);
});
