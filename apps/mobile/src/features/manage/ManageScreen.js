import { useWorkplace } from '@battigia/app-kit';
import { runsBeach } from '@battigia/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Loading } from '../../ui';
import { routeDate } from '../desk/routeDate';
import { Workplace } from '../desk/Workplace';
import { DayLine } from './DayLine';
import { DayScreen } from './DayScreen';
import { HomeHeader } from './HomeHeader';
import { useChosenBeach } from './useChosenBeach';

export function ManageScreen({ route: { params }, navigation }) {
  const beach = useChosenBeach(params?.establishmentId);
  if (!beach.isKnown) return <Loading />;

  function onSwitch(establishmentId) {
    beach.remember(establishmentId);
    navigation.replaceParams({});
  }

  const switcher = { establishmentId: beach.id, onSwitch };
  return (
    <Workplace establishmentId={beach.id} header={<HomeHeader {...switcher} />}>
      <ManagerHome params={params} switcher={switcher} />
    </Workplace>
  );
}

function ManagerHome({ params, switcher }) {
  const navigation = useNavigation();
  const { role, today } = useWorkplace();
  const [view, setView] = useState('list');
  const date = (runsBeach(role) && routeDate(params)) || today;

  // Today is the absence of a date, so that the screen follows it past midnight.
  const showDate = (picked) =>
    navigation.setParams({ date: picked === today ? undefined : picked });

  return (
    <DayScreen
      key={date}
      header={
        <HomeHeader {...switcher}>
          <DayLine date={date} />
        </HomeHeader>
      }
      date={date}
      view={view}
      opened={params}
      onDate={showDate}
      onView={setView}
    />
  );
}
