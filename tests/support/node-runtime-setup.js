const { setMaxListeners } = require('node:events');
const http = require('node:http');

// Every store of a user scope listens to one AbortSignal, and Node takes more than 10 listeners for a leak.
setMaxListeners(50);

// A test that kills a phone or stalls a request leaves its timeout timers behind. They must not keep Jest running.
for (const name of ['setTimeout', 'setInterval']) {
  const startTimer = globalThis[name];
  globalThis[name] = (...timerArguments) => startTimer(...timerArguments).unref();
}

// Cold Babel transforms block the event loop past the emulators' 5 s keep-alive timeout, and the next request then
// fails on the closed socket. Connection reuse is therefore off for node:http (firebase-admin) and fetch (firebase).
http.globalAgent = new http.Agent({ keepAlive: false });
const nodeFetch = globalThis.fetch;
globalThis.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('connection', 'close');
  return nodeFetch(url, { ...options, headers });
};
