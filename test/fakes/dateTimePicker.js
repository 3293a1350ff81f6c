import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import { sharedPropsValidation } from '@react-native-community/datetimepicker/src/utils';

const fresh = () => ({ inline: new Set(), dialog: null });
const state = (globalThis.fakeDateTimePicker ??= fresh());

function validate(props, modes) {
  const { mode = 'date', value, onChange } = props;
  sharedPropsValidation(props);
  if (Number.isNaN(value.getTime())) throw new Error('`value` is an invalid date');
  if (!modes.includes(mode)) throw new Error(`${Platform.OS} has no ${mode} picker`);
  if (onChange) throw new Error('`onChange` is deprecated. Use `onValueChange`.');
}

export default function DateTimePicker(props) {
  if (Platform.OS !== 'ios') throw new Error('On Android, use DateTimePickerAndroid.open');
  validate(props, ['date', 'time', 'datetime', 'countdown']);
  const latest = useRef(props);
  latest.current = props;
  useEffect(() => {
    state.inline.add(latest);
    return () => state.inline.delete(latest);
  }, []);
  return <View accessible accessibilityLabel={props.accessibilityLabel} testID={props.testID} />;
}

export const DateTimePickerAndroid = {
  open(props) {
    if (Platform.OS !== 'android') throw new Error('DateTimePickerAndroid is only for Android');
    validate(props, ['date', 'time']);
    state.dialog = props;
  },
  async dismiss() {
    state.dialog = null;
    return true;
  },
};

function shownPicker(mode) {
  const shown = [state.dialog, ...[...state.inline].map((each) => each.current)];
  const matching = shown.filter((props) => props && (props.mode ?? 'date') === mode);
  if (matching.length !== 1) throw new Error(`${matching.length} ${mode} pickers are shown`);
  return matching[0];
}

/** A picker changes only its own part of the value that it was given. */
function withPart(value, mode, text) {
  const date = new Date(value);
  const [first, second, third] = text.split(/[-:]/).map(Number);
  if (mode === 'date') date.setFullYear(first, second - 1, third);
  else date.setHours(first, second, 0, 0);
  return date;
}

export const control = {
  reset() {
    Object.assign(state, fresh());
  },

  /** `pick('date', '2027-03-15')` or `pick('time', '10:00')`, inside `act`. */
  pick(mode, text) {
    const { value, minimumDate, maximumDate, disabled, onValueChange } = shownPicker(mode);
    const date = withPart(value, mode, text);
    const isBefore = minimumDate && new Date(date).setHours(23, 59, 59, 999) < minimumDate;
    const isAfter = maximumDate && new Date(date).setHours(0, 0, 0, 0) > maximumDate;
    if (disabled || isBefore || isAfter) throw new Error(`The picker does not offer ${text}`);
    state.dialog = null;
    const nativeEvent = { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() };
    onValueChange?.({ nativeEvent }, date);
  },

  /** Closes the picker without a choice. */
  dismiss(mode) {
    const { onDismiss } = shownPicker(mode);
    state.dialog = null;
    onDismiss?.();
  },

  value: (mode) => shownPicker(mode).value,
};
