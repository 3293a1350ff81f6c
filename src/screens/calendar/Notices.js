import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { memo } from 'react';
import { AlarmProblem } from '../../components/AlarmStatus';
import { Banner } from '../../components/Banner';
import { useAppDispatch, useAppSelector, useFan } from '../../hooks/useStore';
import { deviceChanged } from '../../services/store/deviceSlice';
import { fanActions } from '../../services/store/fanSlice';
import { acknowledgeAlarms } from '../../services/store/fanThunks';
import { selectDueAlarms, selectUpcomingAlarmCount } from '../../services/store/selectors';
import { noticeText, whenText } from '../../utils/calendar/entryText';

/** What needs the fan's attention: alarms that came due, and entries that moved or went. */
export const Notices = memo(function Notices() {
  const dispatch = useAppDispatch();
  const notices = useFan((fan) => fan.notices);
  const due = useAppSelector(selectDueAlarms);
  const awaitsAlarms = useAppSelector(selectUpcomingAlarmCount) > 0;
  /** @param {string} requestedEntryId */
  const open = (requestedEntryId) => ({
    label: 'Open',
    onPress: () => dispatch(deviceChanged({ requestedEntryId })),
  });
  return (
    <>
      {[...new Set(due.map((alarm) => alarm.entry))].map((entry) => (
        <Banner
          key={entry.id}
          icon={BellRing}
          title={`Alarm due: ${entry.title}`}
          message={whenText(entry)}
          actions={[
            open(entry.id),
            { label: 'Dismiss', onPress: () => dispatch(acknowledgeAlarms(entry.id)) },
          ]}
        />
      ))}
      {notices.map((notice) => (
        <Banner
          key={notice.id}
          icon={notice.to ? CalendarClock : CalendarX}
          title={`“${notice.title}” ${notice.to ? 'has moved' : 'was removed'}`}
          message={noticeText(notice)}
          actions={[
            ...(notice.to ? [open(notice.entryId)] : []),
            { label: 'Dismiss', onPress: () => dispatch(fanActions.noticeDismissed(notice.id)) },
          ]}
        />
      ))}
      {awaitsAlarms && <AlarmProblem />}
    </>
  );
});
