import { Platform } from 'react-native';

export { RESULTS } from '../../node_modules/react-native-permissions/src/results';

const fresh = () => ({
  status: 'undecided',
  answer: 'allow',
  refusals: 0,
  prompts: 0,
  settingsOpened: [],
});
const state = (globalThis.fakePermissions ??= fresh());

const isAndroid = () => Platform.OS === 'android';
/** Before Android 13 there is no prompt, and notifications start allowed. */
const isOldAndroid = () => isAndroid() && Platform.Version < 33;
const isAllowed = () =>
  state.status === 'granted' || (isOldAndroid() && state.status === 'undecided');

function showPrompt() {
  state.prompts += 1;
  if (state.answer === 'allow') {
    state.status = 'granted';
    return;
  }
  state.refusals += 1;
  // iOS prompts once, Android twice.
  if (state.refusals >= (isAndroid() ? 2 : 1)) state.status = 'blocked';
}

function reply({ revealsBlock }) {
  if (isAllowed()) return { status: 'granted', settings: {} };
  return {
    status: revealsBlock && state.status === 'blocked' ? 'blocked' : 'denied',
    settings: {},
  };
}

function expectOneOf(value, allowed) {
  if (!allowed.includes(value)) throw new Error(`Expected ${allowed.join(' or ')}, not ${value}`);
}

export const checkNotifications = async () => reply({ revealsBlock: !isAndroid() });

export async function requestNotifications() {
  if (state.status === 'undecided' && !isOldAndroid()) showPrompt();
  return reply({ revealsBlock: true });
}

export async function openSettings(type = 'application') {
  expectOneOf(type, ['application', 'alarms', 'fullscreen', 'notifications']);
  state.settingsOpened.push(type);
}

export default { checkNotifications, requestNotifications, openSettings };

export const control = {
  reset() {
    Object.assign(state, fresh());
  },
  /** What the system holds, as if changed in its settings. */
  setStatus(status) {
    expectOneOf(status, ['undecided', 'granted', 'blocked']);
    state.status = status;
  },
  answerPromptWith(answer) {
    expectOneOf(answer, ['allow', 'refuse']);
    state.answer = answer;
  },
  isAllowed,
  promptCount: () => state.prompts,
  settingsOpened: () => [...state.settingsOpened],
};
