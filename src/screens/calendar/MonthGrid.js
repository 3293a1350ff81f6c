import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { radius, type } from '../../components/tokens';
import { useTheme } from '../../hooks/useTheme';
import { WEEKDAYS, longDate } from '../../utils/dateText';
import { daysIn, twoDigits, weekdayOf } from '../../utils/dates';
import { plural } from '../../utils/plural';

/**
 * @typedef {object} GridProps
 * @property {string} month
 * @property {Map<string, {colorHex: string}[]>} days
 * @property {string} selected
 * @property {string} today
 * @property {(date: string) => void} onSelect
 */

export const MAX_DOTS = 4;
const COLUMN = 100 / 7;

export const MonthGrid = memo(
  /** @param {GridProps} props */
  function MonthGrid({ month, days, selected, today, onSelect }) {
    const theme = useTheme();
    const lead = (weekdayOf(`${month}-01`) + 6) % 7;
    return (
      <View style={styles.grid}>
        {[1, 2, 3, 4, 5, 6, 0].map((day) => (
          <Text
            key={`w${day}`}
            aria-hidden
            style={[type.caption, styles.cell, styles.centred, { color: theme.muted }]}
          >
            {WEEKDAYS[day].slice(0, 3)}
          </Text>
        ))}
        <View style={{ width: `${lead * COLUMN}%` }} />
        {Array.from({ length: daysIn(month) }, (_, index) => {
          const date = `${month}-${twoDigits(index + 1)}`;
          const entries = days.get(date) ?? [];
          return (
            <Touchable
              key={index}
              selected={date === selected}
              aria-label={`${longDate(date)}, ${entries.length ? plural(entries.length, 'entry', 'entries') : 'no entries'}`}
              onPress={() => onSelect(date)}
              style={[
                styles.cell,
                styles.day,
                date === selected && { backgroundColor: theme.fill },
                date === today && { borderColor: theme.accent },
              ]}
            >
              <Text style={[type.strong, { color: date === selected ? theme.onFill : theme.text }]}>
                {index + 1}
              </Text>
              <View style={styles.dots}>
                {entries.slice(0, MAX_DOTS).map((entry, at) => (
                  <View
                    key={at}
                    testID="dot"
                    style={[
                      styles.dot,
                      { backgroundColor: entry.colorHex, borderColor: theme.outline },
                    ]}
                  />
                ))}
              </View>
            </Touchable>
          );
        })}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%' },
  centred: { textAlign: 'center' },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  dots: { flexDirection: 'row', gap: 1, height: 8 },
  dot: { width: 8, height: 8, borderRadius: 4, borderWidth: 1 },
});
