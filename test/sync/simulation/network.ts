import { setImmediate as waitForIdle } from 'node:timers/promises';

/**
 * Holds every request and reply until a step of the simulation moves it, so that the seed alone
 * decides their order.
 */
export function createSimulatedNetwork() {
  const messages = [];

  function takeMessage(index) {
    return messages.splice(index % messages.length, 1)[0];
  }

  /** The body is read now, so that the phone handles the reply without further I/O. */
  async function sendToServer({ url, init }) {
    // Small pages let faults and edits fall between the pages of one pull.
    const response = await fetch(url.replace(/limit=\d+/, 'limit=8'), {
      ...init,
      signal: undefined,
    });
    const body = await response.arrayBuffer();
    if (response.status >= 500 || response.status === 400) {
      throw new Error(`${url} replied ${response.status}: ${Buffer.from(body)}`);
    }
    return { ok: response.ok, headers: response.headers, arrayBuffer: async () => body };
  }

  function failCaller(message) {
    message?.caller?.reject(new TypeError('Network request failed'));
  }

  return {
    createFetch: (phone) => (url, init) =>
      new Promise((resolve, reject) => {
        messages.push({ url, init, caller: { phone, resolve, reject } });
      }),

    async deliverMessage(index) {
      const message = takeMessage(index);
      if (!message) return;
      if (message.response) return message.caller.resolve(message.response);
      const response = await sendToServer(message);
      if (message.caller) messages.push({ ...message, response });
    },

    dropMessage: (index) => failCaller(takeMessage(index)),

    /** The server receives the request once more, at some later step. */
    repeatRequest(index) {
      const message = messages[index % messages.length];
      if (message) messages.push({ url: message.url, init: message.init });
    },

    /** Fails the calls of `phone`. Its requests still reach the server, late. */
    disconnectPhone(phone) {
      for (const message of messages.filter(({ caller }) => caller?.phone === phone)) {
        failCaller(takeMessage(messages.indexOf(message)));
        if (!message.response) messages.push({ url: message.url, init: message.init });
      }
    },

    /** Delivers the messages of `phone` until it is idle, or until it sends one to `stopPath`. */
    async deliverPhoneMessages(phone, stopPath) {
      for (;;) {
        await waitForIdle();
        const index = messages.findIndex(({ caller }) => caller?.phone === phone);
        if (index === -1 || new URL(messages[index].url).pathname === stopPath) return;
        await this.deliverMessage(index);
      }
    },

    countMessages: () => messages.length,
  };
}
