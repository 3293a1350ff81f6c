import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Egg from 'lucide-react-native/icons/egg';
import Heart from 'lucide-react-native/icons/heart';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { PattableMascot } from '../../components/PattableMascot';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { space } from '../../components/tokens';
import { useMascotCare } from '../../hooks/useMascotCare';
import { useAppSelector, useFan } from '../../hooks/useStore';
import { selectDueAlarms, selectUpcomingAlarmCount } from '../../services/store/selectors';
import { stageOf } from '../../utils/mascot/growth';
import { plural } from '../../utils/plural';
import { Tile } from './Tile';

function useCalendarNews() {
  const due = useAppSelector((state) => selectDueAlarms(state).length);
  const set = useAppSelector(selectUpcomingAlarmCount);
  const notices = useFan((fan) => fan.notices.length);
  const news = [due && `${plural(due, 'alarm')} due`, notices && plural(notices, 'notice')];
  const quiet = set > 0 ? `${plural(set, 'alarm')} set` : 'Dates and alarms';
  return { badge: due + notices, detail: news.filter(Boolean).join(', ') || quiet };
}

function Mascot() {
  return <PattableMascot care={useMascotCare()} share={0.37} />;
}

export function HomeScreen() {
  const { navigate } = useNavigation();
  const { favoriteName, favoriteRemoved } = useFan((fan) => fan.profile);
  const hatched = useFan((fan) => stageOf(fan.mascot) !== 'egg');
  const calendarNews = useCalendarNews();
  return (
    <Screen>
      <View style={styles.heading}>
        <Text tone="onFill" centred>
          Glowing for
        </Text>
        <Text variant="display" tone="onFill" level={1} centred maxFontSizeMultiplier={1.4}>
          {favoriteName}
        </Text>
      </View>
      {favoriteRemoved && (
        <Banner
          icon={Heart}
          message="Your favourite is no longer on the agency’s list. Their colour stays as long as you like."
          actions={[{ label: 'Choose again', onPress: () => navigate('Favourite') }]}
        />
      )}
      <View style={styles.stage}>
        <Mascot />
      </View>
      <View style={styles.tiles}>
        <Tile
          name="Mascot"
          detail="Pat and feed"
          icon={hatched ? PawPrint : Egg}
          onPress={() => navigate('Mascot')}
        />
        <Tile
          name="Calendar"
          {...calendarNews}
          icon={CalendarDays}
          onPress={() => navigate('Calendar')}
        />
        {
          /** @type {const} */ (['Fortune', 'Stories', 'Puzzle', 'Music']).map((name) => (
            <Tile key={name} name={name} detail="" icon={Heart} onPress={() => navigate(name)} />
          ))
        }
        <Tile
          name="Favourite"
          detail="Change colour"
          icon={Heart}
          onPress={() => navigate('Favourite')}
        />
        <Tile
          name="Settings"
          detail="Your data"
          icon={Settings}
          onPress={() => navigate('Settings')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.xl },
  stage: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
