// A node:test reporter: a line for each test, then the totals.
export default async function* tally(events) {
  const counts = {'test:pass': 0, 'test:fail': 0};
  for await (const {type, data} of events) {
    if (type in counts && !data.skip) {
      counts[type]++;
      const error = data.details.error;
      yield error ? `✖ ${data.name}\n${error.cause?.stack ?? error}\n` : `✔ ${data.name}\n`;
    } else if (type === 'test:stderr') {
      yield data.message;
    }
  }
  yield `${counts['test:pass']} passed, ${counts['test:fail']} failed\n`;
}
