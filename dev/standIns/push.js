/** The app's push interface. It keeps each `{ title, body }` in `messages`. */
export function createRecordingPush() {
  const messages = [];

  return {
    messages,
    async ask() {},
    show: async message => messages.push(message),
    clear: async () => messages.splice(0),
  };
}
