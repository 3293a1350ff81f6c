import { Platform } from 'react-native';

export { RESULTS } from '../../node_modules/react-native-permissions/src/results';

const isAndroid = () => Platform.OS === 'android';

/** Only those that the native projects declare. */
export const PERMISSIONS = {
  IOS: { CAMERA: 'ios.permission.CAMERA' },
  ANDROID: {
    CAMERA: 'android.permission.CAMERA',
    WRITE_EXTERNAL_STORAGE: 'android.permission.WRITE_EXTERNAL_STORAGE',
  },
};

const undecided = () => ({ status: 'undecided', answer: 'allow', refusals: 0, prompts: 0 });
const fresh = () => ({
  notifications: undecided(),
  camera: undecided(),
  storage: undecided(),
  settingsOpened: [],
});
const state = (globalThis.fakePermissions ??= fresh());

/** Before Android 13 there is no prompt, and notifications start allowed. */
const startsAllowed = (kind) => kind === 'notifications' && isAndroid() && Platform.Version < 33;
const isAllowed = (kind) =>
  state[kind].status === 'granted' || (startsAllowed(kind) && state[kind].status === 'undecided');

function showPrompt(permission) {
  permission.prompts += 1;
  if (permission.answer === 'allow') {
    permission.status = 'granted';
    return;
  }
  permission.refusals += 1;
  // iOS prompts once, Android twice.
  if (permission.refusals >= (isAndroid() ? 2 : 1)) permission.status = 'blocked';
}

function statusOf(kind, revealsBlock = !isAndroid()) {
  if (isAllowed(kind)) return 'granted';
  return revealsBlock && state[kind].status === 'blocked' ? 'blocked' : 'denied';
}

function ask(kind) {
  if (state[kind].status === 'undecided' && !startsAllowed(kind)) showPrompt(state[kind]);
  return statusOf(kind, true);
}

function expectOneOf(value, allowed) {
  if (!allowed.includes(value)) throw new Error(`Expected ${allowed.join(' or ')}, not ${value}`);
}

function kindOf(name) {
  const { CAMERA, WRITE_EXTERNAL_STORAGE } = PERMISSIONS.ANDROID;
  const onAndroid = Platform.Version < 29 ? [CAMERA, WRITE_EXTERNAL_STORAGE] : [CAMERA];
  expectOneOf(name, isAndroid() ? onAndroid : [PERMISSIONS.IOS.CAMERA]);
  return name === WRITE_EXTERNAL_STORAGE ? 'storage' : 'camera';
}

export const check = async (name) => statusOf(kindOf(name));
export const request = async (name) => ask(kindOf(name));
export const checkNotifications = async () => ({ status: statusOf('notifications'), settings: {} });
export const requestNotifications = async () => ({ status: ask('notifications'), settings: {} });

export async function openSettings(type = 'application') {
  expectOneOf(type, ['application', 'alarms', 'fullscreen', 'notifications']);
  state.settingsOpened.push(type);
}

export default { check, request, checkNotifications, requestNotifications, openSettings };

const controlOf = (kind) => ({
  /** What the system holds, as if changed in its settings. */
  setStatus(status) {
    expectOneOf(status, ['undecided', 'granted', 'blocked']);
    state[kind].status = status;
  },
  answerPromptWith(answer) {
    expectOneOf(answer, ['allow', 'refuse']);
    state[kind].answer = answer;
  },
  isAllowed: () => isAllowed(kind),
  promptCount: () => state[kind].prompts,
});

export const camera = controlOf('camera');
export const storage = controlOf('storage');
export const control = {
  ...controlOf('notifications'),
  reset() {
    Object.assign(state, fresh());
  },
  settingsOpened: () => [...state.settingsOpened],
};
