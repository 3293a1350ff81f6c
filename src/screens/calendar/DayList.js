import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ContentPending } from '../../components/ContentPending';
import { Text } from '../../components/Text';
import { space } from '../../components/tokens';
import { longDate } from '../../utils/dateText';
import { EntryRow } from './EntryRow';

/** @import {Entry} from '../../utils/calendar/entry' */

const FIRST_ROWS = 6;
const MORE_ROWS = 20;

/** @param {{children: string}} props */
function Heading({ children }) {
  return (
    <Text variant="heading" tone="onFill" level={2} style={styles.heading}>
      {children}
    </Text>
  );
}

/**
 * One day's entries, and the next few after it.
 *
 * @param {{
 *   date: string,
 *   entries: Entry[],
 *   complete: boolean,
 *   comingUp: Entry[],
 *   onOpen: (entry: Entry) => void,
 * }} props
 */
export function DayList({ date, entries, complete, comingUp, onOpen }) {
  const [expanded, setExpanded] = useState({ date, rows: FIRST_ROWS });
  const rows = expanded.date === date ? expanded.rows : FIRST_ROWS;
  return (
    <View style={styles.list}>
      <Heading>{longDate(date)}</Heading>
      {/* Rows hold no state, so reusing them by position makes a change of day cheaper. */}
      {entries.slice(0, rows).map((entry, index) => (
        <EntryRow key={index} entry={entry} onOpen={onOpen} />
      ))}
      {entries.length > rows && (
        <Button
          look="raised"
          label={`Show more (${entries.length - rows} left)`}
          onPress={() => setExpanded({ date, rows: rows + MORE_ROWS })}
        />
      )}
      {!complete && <ContentPending name="official dates" />}
      {complete && entries.length === 0 && (
        <Banner
          icon={CalendarHeart}
          message="Nothing on this day. Tap + to add a plan of your own."
        />
      )}
      {comingUp.length > 0 && <Heading>Coming up</Heading>}
      {comingUp.map((entry, index) => (
        <EntryRow key={index} entry={entry} withDate onOpen={onOpen} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm }, heading: { paddingTop: space.xs } });
