import type { GroupCover } from '@caregiver-alerts/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CannotSoundBanner, OfflineBanner } from '../../components/alerts/DeliveryBanners';
import { Banner } from '../../components/common';
import { useConnection, useNow, useOverview, useUser } from '../../contexts';
import { placeOf } from '../../utils/place';
import { formatClock } from '../../utils/time';
import { listOf } from '../../utils/words';

const namesOf = (groups: GroupCover[]) => listOf(groups.map(({ name }) => name));

/** For managers: any group whose calls would not sound on one of its own phones. */
const CoverBanner = ({ groups }: { groups: GroupCover[] }): ReactElement | null => {
  const uncovered = groups.filter(({ covered }) => !covered);
  if (groups.length === 0) return null;
  if (uncovered.length === 0) {
    return <Banner tone="green" icon="shield-check" title="Every group is covered" />;
  }
  const silent = uncovered.filter(({ onDutyUserIds }) => onDutyUserIds.length > 0);
  return (
    <Banner
      tone="amber"
      icon="account-group"
      title={`No cover: ${namesOf(uncovered)}`}
      detail={
        silent.length === 0
          ? 'Nobody is on duty there.'
          : `The phones on duty ${silent.length < uncovered.length ? `for ${namesOf(silent)}` : 'there'} are offline or muted.`
      }
    />
  );
};

/** Everything that could keep a call from being heard, worst first. */
export const StandingBanners = (): ReactElement => {
  const navigation = useNavigation();
  const { overview } = useOverview();
  const online = useConnection() === 'online';
  const user = useUser();
  const now = useNow();
  return (
    <>
      <OfflineBanner />
      <CannotSoundBanner />
      {!user.onDuty && (
        <Banner
          tone="navy"
          icon="bell-off"
          title="You are off duty"
          detail="Calls do not sound here."
          action={{ label: 'Go on duty', onPress: () => navigation.navigate('Duty') }}
        />
      )}
      {overview?.standingTroubles.map(trouble => (
        <Banner key={trouble} icon="alert" title={trouble} />
      ))}
      {online && overview && user.role === 'manager' && <CoverBanner groups={overview.groups} />}
      {overview?.outOfService
        .filter(({ until }) => Date.parse(until) > now)
        .map(notice => (
          <Banner
            key={notice.deviceId}
            tone="amber"
            icon="wrench"
            title={`${placeOf(notice)}: out of service until ${formatClock(notice.until, overview.community.timezone)}`}
            detail={`Device ${notice.externalDeviceId} raises no alert. Check in person.`}
          />
        ))}
    </>
  );
};
