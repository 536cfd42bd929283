import type { GroupCover, OutOfServiceNotice, Overview } from '@caregiver-alerts/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  CannotSoundBanner,
  OffDutyBanner,
  OfflineBanner,
} from '../../components/alerts/DeliveryBanners';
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

/** One banner for them all, since a banner each would push the calls off the screen. */
const OutOfServiceBanner = ({ overview }: { overview: Overview }): ReactElement | null => {
  const now = useNow();
  const notices = overview.outOfService.filter(({ until }) => Date.parse(until) > now);
  const [first, second] = notices;
  if (!first) return null;
  const ending = ({ until }: OutOfServiceNotice) => formatClock(until, overview.community.timezone);
  const words = second
    ? {
        title: `${notices.length} devices are out of service. Check in person.`,
        detail: notices.map(notice => `${placeOf(notice)} until ${ending(notice)}`).join(' · '),
      }
    : {
        title: `${placeOf(first)}: out of service until ${ending(first)}`,
        detail: `Device ${first.externalDeviceId} raises no alert. Check in person.`,
      };
  return <Banner tone="amber" icon="wrench" {...words} />;
};

/** Everything that could keep a call from being heard, worst first. */
export const StandingBanners = (): ReactElement => {
  const navigation = useNavigation();
  const { overview } = useOverview();
  const online = useConnection() === 'online';
  const user = useUser();
  return (
    <>
      <OfflineBanner />
      <CannotSoundBanner />
      <OffDutyBanner onGoOnDuty={() => navigation.navigate('Duty')} />
      {overview?.standingTroubles.map(trouble => (
        <Banner key={trouble} icon="alert" title={trouble} />
      ))}
      {online && overview && user.role === 'manager' && <CoverBanner groups={overview.groups} />}
      {overview && <OutOfServiceBanner overview={overview} />}
    </>
  );
};
