import NotificationsBanner from '../common/NotificationsBanner';

export default function AlertsBlockedBanner() {
  return (
    <NotificationsBanner detail="Nearby alerts can't reach this phone until you allow them." />
  );
}
