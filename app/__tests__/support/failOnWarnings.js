import { format } from 'node:util';

// react-native-modal causes this one.
const NOT_OURS = /^InteractionManager has been deprecated/;

const warnings = [];

console.warn = console.error = (...parts) => warnings.push(format(...parts));

afterEach(() => {
  const ours = warnings.splice(0).filter(warning => !NOT_OURS.test(warning));

  if (ours.length > 0) throw new Error(ours.join('\n\n'));
});
